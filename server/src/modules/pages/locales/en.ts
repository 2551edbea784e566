export const en = {
  languageName: 'English',
  navigation: {
    terms: 'Terms',
    privacy: 'Privacy',
    support: 'Support',
    'delete-account': 'Delete account',
  },
  contact: {
    heading: 'Write to us',
    body: 'Questions about Sunup, your account or your data? Send us an email.',
  },
  appLink: {
    jobs: { title: 'See this job', summary: 'The latest details are in the Sunup app.' },
    conversations: { title: 'Open this chat', summary: 'Read and reply in the Sunup app.' },
    open: 'Open Sunup',
    hint: 'Nothing happens? Open this link on the phone where you use Sunup.',
  },
  terms: {
    title: 'Terms of use',
    summary:
      'Sunup helps workers and employers find each other. By using it, you agree to these terms.',
    sections: [
      {
        heading: 'Who can use Sunup',
        items: [
          'You must be 18 or older.',
          'Use your own name, and keep your sign-in codes to yourself. You are responsible for what is done with your account.',
        ],
      },
      {
        heading: 'What Sunup does and does not do',
        items: [
          'Sunup is a job board. It is not an agency or an employer. Each job is an agreement between the employer and the worker.',
          'Sunup handles no money. The employer pays the worker directly.',
          'Sunup runs no background checks, and does not verify anyone’s identity, licenses or insurance.',
          'Sunup is provided as it is. We cannot promise that you will find work or help, or that others will keep their word.',
        ],
      },
      {
        heading: 'Your part',
        items: [
          'Employers: describe the job truthfully, pay what you agreed, and follow the wage, safety and tax laws where the job is.',
          'Workers: show up for the jobs you are hired for, or withdraw as soon as you know you can’t.',
          'Rate honestly. A rating cannot be changed.',
        ],
      },
      {
        heading: 'What we do not tolerate',
        items: [
          'Asking anyone to pay to get a job, or any other scam.',
          'Harassment, threats, slurs, discrimination, or sexual content or services.',
          'Illegal or unsafe work, or not paying for work that was done.',
          'Sharing someone’s address or phone number, or using it for anything but the job.',
        ],
      },
      {
        heading: 'Your content and your account',
        items: [
          'What you write and upload stays yours. You allow us to store it and show it to others as the privacy policy describes.',
          'You can report a job, profile, message or review, and block anyone. We may remove content and suspend accounts that break these terms.',
          'You can delete your account at any time.',
        ],
      },
    ],
  },
  privacy: {
    title: 'Privacy policy',
    summary:
      'What Sunup stores, who can see it, and how to erase it. We show no ads and do not sell your data.',
    sections: [
      {
        heading: 'What we store',
        items: [
          'Your email, name, home area, roles and settings. If you add them: your phone number, photo, bio, skills, experience and languages. We remove location data from photos.',
          'If you sign in with Google or Apple, the identifier and name that they give us. For Apple, also an encrypted token that we use only to disconnect Sunup when you delete your account.',
          'Your jobs, with their addresses and arrival notes, and your applications, invitations, messages, ratings, notifications, blocks and reports.',
          'For each device where you are signed in, when it was last used and its notification token.',
          'A keyed hash of your IP address for up to two hours after you ask for a code, to limit abuse.',
        ],
      },
      {
        heading: 'Your location',
        items: [
          'With your permission, the app reads your position while it is open, rounds it to about 1 km, and sends it to search nearby. We do not store it.',
          'If you set the exact point of a job that you post, we store it with that job.',
        ],
      },
      {
        heading: 'What other users see',
        items: [
          'Your profile: name, photo, bio, skills, experience, languages, home town or ZIP code, when you joined, completed jobs and ratings. Never your email.',
          'Workers appear in the worker directory, unless they turn that off in settings.',
          'A job’s location is rounded to about 1 km. Only its hired workers see the address, exact point and arrival notes. After the job, they keep the address for the 14 days in which they can rate.',
          'Your phone number is shared only between an employer and a hired worker, until the job ends or one blocks the other.',
          'Messages are shown only to the two people in the chat. They are not end-to-end encrypted, and our support team receives a copy of anything that is reported.',
        ],
      },
      {
        heading: 'Services that we use',
        items: [
          'Google Maps draws the map, so Google receives the area that you view and details of your device.',
          'Firebase Crashlytics, from Google, receives crash reports with details of your device and an installation identifier. We add no name, email or messages.',
          'Our email provider delivers sign-in codes, notification emails and reports.',
        ],
      },
      {
        heading: 'How long we keep it',
        items: [
          'Sign-in codes expire after 10 minutes, and a device is signed out after 90 days without use. Notifications are removed after 90 days.',
          'A report, with its copy of the reported content, is kept for one year after it is resolved. We keep a record of each action that we take.',
          'The rest stays until you delete your account, in the app or on this site. That erases your profile, contact details, application notes, and your jobs’ addresses, exact points and arrival notes.',
          'Your ratings, sent messages and past jobs stay, from “Former user”. If your account was suspended, we keep a keyed hash of your email so that it cannot open a new account.',
        ],
      },
    ],
  },
  support: {
    title: 'Support',
    summary:
      'Answers to common problems, and how to reach us. In an emergency, call 911 or your local emergency number.',
    sections: [
      {
        heading: 'I can’t sign in',
        items: [
          'Look for the code in your spam folder. Only the newest code works, for 10 minutes.',
          'You can ask for 5 codes an hour.',
          'If your account was suspended and you think that is a mistake, write to us.',
        ],
      },
      {
        heading: 'I wasn’t paid',
        items: [
          'Sunup handles no money, so we cannot pay you or collect for you. Report the job in the app, and answer “No” to “Were you paid as agreed?” when you rate.',
          'Your work record shows the date, hours and pay that were agreed. You can share it with a worker center or your labor department.',
        ],
      },
      {
        heading: 'Staying safe',
        items: [
          'Never pay to get a job, and never share a sign-in code or bank password.',
          'Sunup runs no background checks. Read the reviews, agree on the details in the chat, and tell someone where you will be.',
          'To report or block someone, open the menu on their job, profile or chat. We don’t tell them who reported them.',
        ],
      },
    ],
  },
  deletion: {
    title: 'Delete your account',
    summary:
      'Delete your Sunup account here, without the app. It takes effect at once and cannot be undone.',
    sections: [
      {
        heading: 'What is erased',
        items: [
          'Your name, email, phone number, photo, bio, home area and application notes.',
          'The addresses, exact points and arrival notes of your jobs.',
          'Your open and upcoming jobs are cancelled, and your upcoming applications are withdrawn. We tell the people affected.',
        ],
      },
      {
        heading: 'What stays',
        items: [
          'Your ratings, sent messages and past jobs, from “Former user”.',
          'Copies of reported content, for one year after the report is resolved.',
          'If your account was suspended, a keyed hash of your email.',
        ],
      },
    ],
    emailLabel: 'Your account’s email',
    emailHint: 'We’ll email you a code to confirm that it’s you.',
    sendCode: 'Email me a code',
    codeTitle: 'Check your email',
    codeSummary: (email: string) => `We sent a 6-digit code to ${email}.`,
    codeLabel: '6-digit code',
    codeHint: 'Deleting your account cannot be undone.',
    confirm: 'Delete my account',
    resendCode: 'Get a new code',
    deleted: {
      title: 'Your account is deleted',
      summary: 'You are signed out on every device. Thank you for using Sunup.',
    },
    noAccount: {
      title: 'Nothing to delete',
      summary:
        'No Sunup account uses that email. If you sign in with Google or Apple, delete your account in the app, or write to us.',
    },
    errors: {
      emailInvalid: 'Enter an email like name@example.com.',
      codeIncorrect: 'That code isn’t right. Check the newest email and try again.',
      codeExpired: 'That code no longer works. Get a new one.',
      rateLimited: 'You’ve asked for too many codes. Try again in an hour.',
      unavailable: 'Something went wrong on our side. Try again in a few minutes.',
    },
  },
};

export type PageText = typeof en;
