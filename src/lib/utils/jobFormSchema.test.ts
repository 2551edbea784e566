import { buildMe, buildPlace } from '../../../test/builders';
import { i18n } from '../i18n';
import { createJobFormSchema, type JobFormValues } from './jobFormSchema';
import { getTemplateValues } from './jobFormValues';

function getErrorMessages(overrides: Partial<JobFormValues>): string[] {
  const values: JobFormValues = {
    ...getTemplateValues(i18n.t, buildMe(), 'moving', null),
    pay: '25',
    address: '100 Example Ave',
    invitedWorkerIds: [],
    ...overrides,
  };
  const result = createJobFormSchema(i18n.t, 'en-US', values.place).safeParse(values);
  return result.error?.issues.map(({ message }) => message) ?? [];
}

describe('createJobFormSchema', () => {
  // 19:00 on January 14 in Chicago, and already January 15 in UTC.
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-15T01:00:00Z') }));

  it.each<[string, Partial<JobFormValues>]>([
    ["today in the place's time zone", { date: '2027-01-14' }],
    ['a date 90 days ahead', { date: '2027-04-14' }],
    ['a title of 5 characters', { title: 'Paint' }],
    ['a title of 80 emoji', { title: '🔨'.repeat(80) }],
    ['an empty description', { description: '' }],
  ])('accepts %s', (_description, overrides) => {
    expect(getErrorMessages(overrides)).toEqual([]);
  });

  it.each<[string, Partial<JobFormValues>]>([
    ['Choose today or a later date.', { date: '2027-01-13' }],
    ['Choose a date within the next 90 days.', { date: '2027-04-15' }],
    ['Use at least 5 characters.', { title: '     ' }],
    ['Use at least 5 characters.', { title: 'Move' }],
    ['Use 80 characters or fewer.', { title: 'x'.repeat(81) }],
    ['Use 1000 characters or fewer.', { description: 'x'.repeat(1001) }],
    ['Use 300 characters or fewer.', { arrivalNotes: 'x'.repeat(301) }],
    ['Use 200 characters or fewer.', { address: 'x'.repeat(201) }],
    ['Enter the street address.', { address: ' ' }],
    ['Enter the pay.', { pay: '' }],
    ['Enter pay above $0.', { pay: '-5' }],
    ['Use no more than two decimals.', { pay: '25.505' }],
    ["Pay can't be more than $100,000.", { pay: '100000.01' }],
    ['Enter the pay as a number, like 25 or 25.50.', { pay: 'abc' }],
  ])('reports "%s"', (expectedMessage, overrides) => {
    expect(getErrorMessages(overrides)).toEqual([expectedMessage]);
  });

  it("rejects a date that has passed in the place's time zone", () => {
    const place = buildPlace({ timeZone: 'Australia/Brisbane' });

    expect(getErrorMessages({ place, date: '2027-01-14' })).toEqual([
      'Choose today or a later date.',
    ]);
  });
});
