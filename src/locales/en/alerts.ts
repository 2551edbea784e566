export const alerts = {
  title: 'Job alerts',
  headline: 'Hear about jobs first',
  intro: "We'll tell you when a new job is posted near {{homeLabel}}, your home area.",
  dailyLimit: 'At most 5 alerts a day',
  quietHours: 'Your phone stays quiet from 9\u00a0PM to 6\u00a0AM',
  isOn: 'Alerts are on',
  turnOn: 'Turn on alerts',
  turnOff: 'Turn off',
  saved: 'Job alerts are on.',
  turnedOff: 'Job alerts are off.',
};
