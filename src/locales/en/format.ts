export const format = {
  yesterday: 'Yesterday',
  today: 'Today',
  tomorrow: 'Tomorrow',
  timeRange: '{{start}} to {{end}}',
  hours_one: '{{count}} hour',
  hours_other: '{{count}} hours',
  hourlySuffix: '/hr',
  perHour: 'per hour',
  perPerson: 'per person',
  total: '{{amount}} total',
};
