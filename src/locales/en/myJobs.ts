export const myJobs = {
  title: 'My jobs',
  statuses: { open: 'Open', filled: 'Filled', done: 'Done', cancelled: 'Cancelled' },
  hiringProgress: 'Hiring progress',
  hired_one: '{{hiredCount}} of {{count}} hired',
  hired_other: '{{hiredCount}} of {{count}} hired',
  confirmed_one: '{{confirmedCount}} of {{count}} confirmed',
  confirmed_other: '{{confirmedCount}} of {{count}} confirmed',
  applicants_one: '{{count}} applicant',
  applicants_other: '{{count}} applicants',
  newApplicants_one: '{{count}} new',
  newApplicants_other: '{{count}} new',
  expired: 'Expired with no hire',
  removed: 'Removed by Sunup',
  postJob: 'Post a job',
  showFilled: 'See filled jobs',
  offlineNote: 'Connect to change this job.',
  actions: {
    view_applicants: 'Applicants ({{applicantCount}})',
    invite: 'Invite workers',
    edit: 'Edit',
    cancel: 'Cancel job',
    mark_done: 'Mark done',
    rate: 'Rate',
    repost: 'Post again',
  },
  markDone: {
    prompt: 'Is this job finished?',
    title: 'Mark this job done?',
    message_one: "You and your worker can then rate each other. You can't reopen the job.",
    message_other:
      "You and your {{count}} workers can then rate each other. You can't reopen the job.",
    dismiss: 'Not yet',
  },
  cancel: {
    title: 'Cancel this job?',
    message: "It comes off the list, and we tell everyone who applied. You can't reopen it.",
    hiredMessage_one:
      "The worker you hired loses this job, and we tell everyone who applied. You can't reopen it.",
    hiredMessage_other:
      "The {{count}} workers you hired lose this job, and we tell everyone who applied. You can't reopen it.",
    dismiss: 'Keep job',
    success: 'Job cancelled.',
  },
  empty: {
    noJobs: {
      title: 'Post your first job.',
      message: 'Start from a template. Workers near you can apply right away.',
    },
    allFilled: { title: 'Your hiring is done', message: 'Find your jobs under Filled.' },
    open: { title: 'No open jobs', message: 'Need a hand? Posting takes a minute.' },
    filled: {
      title: 'No filled jobs',
      message: "A job moves here once you've hired everyone you need.",
    },
    done: {
      title: 'No finished jobs yet',
      message: 'Jobs you mark done stay here, ready to post again.',
    },
    cancelled: {
      title: 'No cancelled jobs',
      message: 'Jobs that you cancel, or that expire with no hire, go here.',
    },
  },
};
