import { describe, expect, it } from 'vitest';
import {
  CHICAGO_PLACE_ID,
  LOGAN_SQUARE_PLACE_ID,
  createAccount,
  createWorker,
} from '../support/users.ts';

const MEXICO_CITY_PLACE_ID = '3530597';
const ONBOARDING_INPUT = {
  displayName: 'María L.',
  homePlaceId: CHICAGO_PLACE_ID,
  roles: ['employer', 'worker'],
  hasAcceptedTerms: true,
};

describe('PUT /me', () => {
  it('creates the profile, with the first role active', async () => {
    const account = await createAccount('maria@example.com');

    const response = await account.put('/me', ONBOARDING_INPUT);

    expect(response.body).toMatchObject({
      displayName: 'María L.',
      email: 'maria@example.com',
      phone: null,
      homeLabel: 'Chicago, IL',
      homeLat: 41.85003,
      homeLng: -87.65005,
      homeTimeZone: 'America/Chicago',
      roles: ['employer', 'worker'],
      activeRole: 'employer',
      ratingAvg: 0,
      ratingCount: 0,
      isListedInDirectory: true,
      jobAlert: null,
    });
  });

  it("lists the app's language as a spoken language", async () => {
    const account = await createAccount();

    const response = await account.put('/me', { ...ONBOARDING_INPUT, locale: 'es' });

    expect(response.body.languages).toEqual(['es']);
  });

  it('creates one user when sent twice at once', async () => {
    const account = await createAccount();

    const [first, second] = await Promise.all([
      account.put('/me', ONBOARDING_INPUT).expect(200),
      account.put('/me', ONBOARDING_INPUT).expect(200),
    ]);

    expect(second.body.id).toBe(first.body.id);
  });

  it.each([
    ['(212) 555-0123', CHICAGO_PLACE_ID, '+12125550123'],
    ['212.555.0123', CHICAGO_PLACE_ID, '+12125550123'],
    ['+1 212 555 0123', CHICAGO_PLACE_ID, '+12125550123'],
    ['55 1234 5678', MEXICO_CITY_PLACE_ID, '+525512345678'],
    ['  ', CHICAGO_PLACE_ID, null],
  ])('stores the phone %j in place %s as %s', async (phone, homePlaceId, expectedPhone) => {
    const worker = await createWorker({ phone, homePlaceId });

    expect((await worker.get('/me')).body.phone).toBe(expectedPhone);
  });

  it.each(["<b>O'Neil</b> & Sons", '🌅'.repeat(60)])(
    'keeps the name %s as typed',
    async (displayName) => {
      const worker = await createWorker({ displayName });

      expect((await worker.get('/me')).body.displayName).toBe(displayName);
    },
  );

  it.each([
    ['displayName', '     ', 'too_short'],
    ['displayName', 'a'.repeat(61), 'too_long'],
    ['displayName', 'Ma\0ría', 'invalid'],
    ['displayName', 'Ma\ud800ría', 'invalid'],
    ['displayName', 'Hijo de puta', 'profanity'],
    ['phone', '555-0123', 'phone_invalid'],
    ['homePlaceId', 'unknown', 'place_unknown'],
    ['roles', [], 'too_small'],
    ['roles', ['worker', 'worker'], 'invalid'],
    ['hasAcceptedTerms', false, 'invalid'],
    ['hasAcceptedTerms', undefined, 'required'],
  ])('returns 400 for %s %j', async (field, value, expectedCode) => {
    const account = await createAccount();

    const response = await account.put('/me', { ...ONBOARDING_INPUT, [field]: value });

    expect(response.body).toMatchObject({
      status: 400,
      errors: { [field]: { code: expectedCode } },
    });
  });
});

describe('GET /me', () => {
  it('returns 403 before onboarding', async () => {
    const account = await createAccount();

    expect((await account.get('/me')).body).toMatchObject({
      status: 403,
      code: 'onboarding_required',
    });
  });
});

describe('PATCH /me', () => {
  it.each([
    { displayName: 'Marco Ruiz', bio: 'I bring my own tools.' },
    { skills: ['moving', 'painting'], yearsExperience: 0, languages: ['es', 'en'] },
    { locale: 'es', isListedInDirectory: false },
    { isPushEnabled: false, isEmailEnabled: false, mutedTopics: ['reminders'] },
    { jobAlert: { radiusKm: 10, categories: ['hauling'] } },
  ])('saves %j and changes nothing else', async (update) => {
    const worker = await createWorker({ phone: '2125550123' });
    const initialMe = (await worker.get('/me')).body;

    await worker.patch('/me', update).expect(200);

    expect((await worker.get('/me')).body).toEqual({ ...initialMe, ...update });
  });

  it('accepts an empty update', async () => {
    const worker = await createWorker();

    await worker.patch('/me', {}).expect(200);
  });

  it.each([
    ['phone', '2125550123', ''],
    ['bio', 'I bring my own tools.', ''],
    ['yearsExperience', 5, null],
    ['jobAlert', { radiusKm: 10, categories: [] }, null],
  ])('clears %s', async (field, initialValue, emptyValue) => {
    const worker = await createWorker();
    await worker.patch('/me', { [field]: initialValue }).expect(200);

    const response = await worker.patch('/me', { [field]: emptyValue });

    expect(response.body[field]).toBeNull();
  });

  it('moves the home area', async () => {
    const worker = await createWorker();

    const response = await worker.patch('/me', { homePlaceId: LOGAN_SQUARE_PLACE_ID });

    expect(response.body).toMatchObject({
      homeLabel: 'Logan Square, IL',
      homeLat: 41.92337,
      homeLng: -87.69922,
    });
  });

  it('reads a phone number in the country of the new home area', async () => {
    const worker = await createWorker();

    const response = await worker.patch('/me', {
      homePlaceId: MEXICO_CITY_PLACE_ID,
      phone: '55 1234 5678',
    });

    expect(response.body.phone).toBe('+525512345678');
  });

  it.each([
    ['employer', ['worker', 'employer']],
    ['worker', ['worker']],
  ])('gives a worker who switches to %s the roles %j', async (activeRole, roles) => {
    const worker = await createWorker();

    const response = await worker.patch('/me', { activeRole });

    expect(response.body).toMatchObject({ activeRole, roles });
  });

  it('ignores fields that the user may not set', async () => {
    const worker = await createWorker();

    const response = await worker.patch('/me', { jobsCompleted: 99, email: 'ana@example.com' });

    expect(response.body).toMatchObject({ jobsCompleted: 0, email: worker.email });
  });

  it.each([
    ['an invalid phone', { phone: '12' }],
    ['a bio of 501 characters', { bio: 'a'.repeat(501) }],
    ['a sexual term', { bio: 'Sexy massage' }],
    ['an unknown place', { homePlaceId: 'unknown' }],
  ])('saves nothing when the update includes %s', async (_description, invalidField) => {
    const worker = await createWorker({ displayName: 'Marco R.' });

    await worker.patch('/me', { displayName: 'Changed', ...invalidField }).expect(400);

    expect((await worker.get('/me')).body.displayName).toBe('Marco R.');
  });
});
