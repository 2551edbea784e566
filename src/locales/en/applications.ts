export const applications = {
  title: 'My applications',
  groups: {
    hired: 'Hired',
    invited: 'Invitations',
    waiting: 'Waiting for an answer',
    done: 'Done',
    closed: 'Closed',
  },
  empty: {
    title: 'No applications yet',
    message: 'Apply to a job in one tap, then follow your application here.',
    action: 'Find jobs',
  },
  hired: {
    confirm: "I'll be there",
    confirmed: "You confirmed you'll be there",
    confirmOffline: "Connect to confirm that you're coming.",
    directions: 'Directions',
    messageEmployer: 'Message {{name}}',
  },
  invitation: {
    invitedBy: '{{name}} invited you',
    apply: 'Apply',
    dismiss: 'No thanks',
    applied: 'Applied',
    appliedToast: 'Application sent to {{name}}',
  },
};
