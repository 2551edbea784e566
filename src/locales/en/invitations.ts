export const invitations = {
  title: 'Invite workers',
  hiredBefore: 'Hired before',
  nearby: 'Near this job',
  invite: 'Invite',
  invited: 'Invited',
  inviteWorker: 'Invite {{name}}',
  inviteTo: 'Invite to {{title}}',
  inviteToJob: 'Invite to a job',
  chooseJob: 'Choose a job. They can apply in one tap.',
  postNewJob: 'Or invite them to a new job:',
  noOpenJobs:
    "You have no open jobs. Pick the kind of work, and we'll send the invitation when you publish.",
  sent: '{{name}} is invited.',
  empty: {
    title: 'Nobody to invite yet',
    message: 'No workers are listed near this job. Anyone nearby can still apply.',
  },
};
