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
  filledNotice: 'This job is filled. Other applicants come back if a spot reopens.',
  confirmationHint: "We ask each worker to confirm they'll be there.",
  new: 'New application',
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
    closedTitle: 'This job has no applicants.',
  },
};
