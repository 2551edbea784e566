import { generateKeyPairSync } from 'node:crypto';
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
    ['SHUTDOWN_TIMEOUT_SECONDS', '0'],
    ['APPLE_PRIVATE_KEY', 'AuthKey.p8'],
  ])('rejects %s=%s', (name, value) => {
    expect(() => parseConfig({ ...SETTINGS, [name]: value })).toThrow(`${name}:`);
  });

  it('applies the defaults of the optional settings', () => {
    expect(parseConfig({ ...SETTINGS, PORT: undefined })).toMatchObject({
      PORT: 4000,
      TRUST_PROXY: 0,
      SHUTDOWN_TIMEOUT_SECONDS: 20,
      GOOGLE_CLIENT_IDS: [],
      APPLE_CLIENT_IDS: [],
    });
  });

  it('rejects an incomplete set of Apple key settings', () => {
    expect(() => parseConfig({ ...SETTINGS, APPLE_TEAM_ID: 'TEAM123456' })).toThrow(
      'APPLE_PRIVATE_KEY: must be set together with',
    );
  });

  it('reads an APPLE_PRIVATE_KEY with escaped line breaks', () => {
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const pem = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();

    const config = parseConfig({
      ...SETTINGS,
      APPLE_TEAM_ID: 'TEAM123456',
      APPLE_KEY_ID: 'KEY1234567',
      APPLE_PRIVATE_KEY: pem.replaceAll('\n', '\\n'),
    });

    expect(config.APPLE_PRIVATE_KEY?.equals(privateKey)).toBe(true);
  });

  it('splits a list of client ids', () => {
    const config = parseConfig({ ...SETTINGS, GOOGLE_CLIENT_IDS: 'web, ios,' });

    expect(config.GOOGLE_CLIENT_IDS).toEqual(['web', 'ios']);
  });
});
