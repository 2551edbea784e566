export const applicants = {
  title: 'Applicants',
  sections: { hired: 'Hired', waiting: 'Waiting for you', notHired: 'Not hired' },
  statuses: {
    applied: 'Applied',
    hired: 'Hired',
    confirmed: 'Confirmed',
    unconfirmed: 'Not confirmed yet',
    done: 'Done',
    declined: 'Declined',
    withdrawn: 'Withdrew',
    cancelled: 'Job cancelled',
    ended_early: 'Ended early',
  },
  filledNotice: 'This job is filled, so other applicants are hidden. Mark it done after the work.',
  confirmationHint_one:
    "Your worker has the address. We'll tell you when they confirm they're coming.",
  confirmationHint_other:
    "Your workers have the address. We'll tell you when they confirm they're coming.",
  new: 'New application',
  scheduleConflict: 'Hired elsewhere at this time',
  viewProfile: 'View profile',
  message: 'Message {{name}}',
  messageAction: 'Message',
  crewMessage: {
    title: 'Message all',
    placeholder: 'What should everyone know?',
    hint: 'Each worker gets it in your chat with them.',
    send: 'Send to {{workerCount}} workers',
    sending: 'Your message is on its way.',
    queued: "We'll send it when you're back online.",
  },
  call: 'Call',
  moreOptions: 'More options for {{name}}',
  hire: {
    action: 'Hire',
    namedAction: 'Hire {{name}}',
    title: 'Hire {{name}}?',
    message:
      "They'll see the exact address, your arrival notes and your phone number if you added one.",
    conflictMessage:
      "They're already hired for another job at this time, so check with them first. Once hired, they'll see the exact address and your phone number if you added one.",
    dismiss: 'Not yet',
  },
  decline: {
    action: 'Decline',
    namedAction: 'Decline {{name}}',
    title: 'Decline {{name}}?',
    message: "We'll let them know. They can't apply to this job again.",
    dismiss: 'Keep applicant',
  },
  undo_hire: {
    action: 'Undo hire',
    title: 'Undo hiring {{name}}?',
    message:
      "They lose the job and we'll let them know. If work has already begun, you can still rate each other.",
    dismiss: 'Keep worker',
  },
  empty: {
    title: 'No applicants yet',
    message: "We'll tell you when someone applies. You can also invite workers.",
    closedTitle: 'This job has no applicants',
  },
};
