export const applicants = {
  title: 'Applicants',
  sections: { hired: 'Hired', waiting: 'Waiting for you', notHired: 'Not hired' },
  statuses: {
    applied: 'Applied',
    confirmed: 'Confirmed',
    unconfirmed: 'Not confirmed',
    done: 'Done',
    declined: 'Declined',
    withdrawn: 'Withdrew',
    cancelled: 'Job cancelled',
    ended_early: 'Ended early',
  },
  new: 'Just applied',
  scheduleConflict: 'Hired elsewhere at this time',
  viewProfile: 'View profile',
  message: 'Message {{name}}',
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
  },
  decline: {
    action: 'Decline',
    namedAction: 'Decline {{name}}',
    title: 'Decline {{name}}?',
    message: "We'll let them know. They can't apply to this job again.",
  },
  undo_hire: {
    action: 'Undo hire',
    title: 'Undo hiring {{name}}?',
    message:
      "They lose the job and we'll let them know. If work has already begun, you can still rate each other.",
  },
  empty: {
    title: 'No applicants yet',
    message: "We'll tell you when someone applies. You can also ask workers directly.",
    closedTitle: 'This job has no applicants.',
  },
};
