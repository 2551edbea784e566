export const ratings = {
  question: { worker: 'How was working for {{name}}?', employer: 'How did {{name}} do?' },
  step: '{{stepNumber}} of {{stepCount}}',
  starLabels: {
    none: 'Tap a star',
    bad: 'Bad',
    poor: 'Not great',
    okay: 'Okay',
    good: 'Good',
    excellent: 'Excellent',
  },
  starsRequired: 'Choose 1 to 5 stars.',
  paidAsAgreed: 'Were you paid as agreed?',
  yes: 'Yes',
  no: 'No',
  comment: 'Comment (optional)',
  commentPlaceholder: {
    worker: 'What should other workers know?',
    employer: 'What should other employers know?',
  },
  publicationHint:
    "Ratings are final. Your review appears once you've both rated, or after 14 days.",
  send: 'Send rating',
  skip: 'Skip',
  sent: 'Thanks, your rating is sent.',
  prompt: {
    crewQuestion: 'How did your {{rateeCount}} workers do?',
    rate: 'Rate now',
    dismiss: 'Later',
    dismissed: 'You can rate from the job until {{date}}.',
  },
  empty: {
    title: 'Nothing left to rate',
    message: "You've already rated for this job, or the 14 days to rate have passed.",
  },
};
