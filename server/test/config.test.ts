import { describe, expect, it } from 'vitest';
import { buildDevSettings } from '../dev/settings.ts';
import { parseConfig } from '../src/config.ts';

const SETTINGS = buildDevSettings('postgres://localhost/sunup', 'smtp://localhost:25');

describe('parseConfig', () => {
  it.each(['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'SUPPORT_EMAIL', 'AUTH_SECRET', 'PUBLIC_URL'])(
    'has no default for %s',
    (name) => {
      expect(() => parseConfig({ ...SETTINGS, [name]: undefined })).toThrow(`${name}: is required`);
    },
  );

  it.each([
    ['DATABASE_URL', 'mysql://localhost/sunup'],
    ['SMTP_URL', 'localhost:25'],
    ['AUTH_SECRET', 'short'],
    ['PUBLIC_URL', 'sunup.example'],
    ['PORT', '65536'],
    ['TRUST_PROXY', 'true'],
  ])('rejects %s=%s', (name, value) => {
    expect(() => parseConfig({ ...SETTINGS, [name]: value })).toThrow(`${name}:`);
  });

  it('applies the defaults of the optional settings', () => {
    expect(parseConfig({ ...SETTINGS, PORT: undefined })).toMatchObject({
      PORT: 4000,
      TRUST_PROXY: 0,
      GOOGLE_CLIENT_IDS: [],
      APPLE_CLIENT_IDS: [],
    });
  });

  it('splits a list of client ids', () => {
    const config = parseConfig({ ...SETTINGS, GOOGLE_CLIENT_IDS: 'web, ios,' });

    expect(config.GOOGLE_CLIENT_IDS).toEqual(['web', 'ios']);
  });
});
