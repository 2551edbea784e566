export const safety = {
  report: {
    titles: {
      job: 'Report this job',
      user: 'Report this person',
      message: 'Report this message',
      rating: 'Report this review',
    },
    question: "What's wrong?",
    reasonRequired: 'Choose a reason.',
    reasons: {
      not_paid: { label: 'Not paid', description: 'No pay, or less than agreed' },
      scam: { label: 'Scam', description: 'Fake, or asks for money or documents' },
      unsafe: { label: 'Unsafe', description: 'Dangerous work or behavior' },
      harassment: { label: 'Harassment', description: 'Threats, insults or sexual content' },
      other: { label: 'Something else', description: 'Tell us below' },
    },
    details: 'Details (optional)',
    detailsPlaceholder: 'What happened, and when?',
    privacy: "We won't tell them who reported.",
    send: 'Send report',
    sentTitle: 'Thanks for telling us',
    sentMessage: 'Our team will review your report, and may email you to learn more.',
  },
  emergency: 'In danger right now? Call 911 or your local emergency number.',
  block: {
    action: 'Block {{name}}',
    title: 'Block {{name}}?',
    message:
      "You won't see each other's jobs or be able to message. Applications and hires between you end, unless the job has started. You can still rate and report.",
    confirm: 'Block',
    done: 'You blocked {{name}}',
    notice: "You blocked this person. You can't see each other's jobs or message.",
  },
  unblock: {
    action: 'Unblock',
    label: 'Unblock {{name}}',
    done: 'You unblocked {{name}}',
  },
  blocked: {
    title: 'Blocked people',
    emptyTitle: "You haven't blocked anyone",
    emptyMessage: 'To block someone, tap ••• on their profile, their job or your chat.',
  },
  help: {
    title: 'Help and safety',
    factsTitle: 'Before you start',
    facts: {
      money: {
        label: 'Sunup handles no money',
        description:
          'The employer pays the worker directly. Agree how and when before work starts.',
      },
      checks: {
        label: 'Sunup runs no background checks',
        description: 'Read the profile and the reviews, and ask questions in the chat first.',
      },
      fees: {
        label: 'Never pay to get a job',
        description: 'If anyone asks for a fee, a deposit or your sign-in code, report them.',
      },
    },
    tipsTitle: 'On the day',
    tips: {
      share: {
        label: 'Tell someone you trust',
        description: 'Say who you are meeting, where, and when you expect to finish.',
      },
      record: {
        label: 'Keep it in writing',
        description: 'The job and your chat show what was agreed.',
      },
      leave: {
        label: 'You can always stop',
        description: 'If the work or the person feels unsafe, leave. Keep your ID with you.',
      },
      report: {
        label: 'Not paid, or treated badly?',
        description:
          'Tap ••• on the job, profile or chat to report or block, and say so in your rating.',
      },
    },
    support: 'Contact support',
  },
};
