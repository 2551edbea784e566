import createAppConfig from '../app.config';

function resolveConfig(settings: Record<string, string | undefined>) {
  const environment = jest.replaceProperty(process, 'env', {
    NODE_ENV: 'production',
    SUNUP_API_URL: 'https://api.example.com',
    ...settings,
  });
  try {
    return createAppConfig();
  } finally {
    environment.restore();
  }
}

describe('app.config', () => {
  it.each([undefined, '', 'http://api.example.com', 'https://'])(
    'fails a production build with SUNUP_API_URL %p',
    (apiUrl) => {
      expect(() => resolveConfig({ SUNUP_API_URL: apiUrl })).toThrow(
        /SUNUP_API_URL .* must be an https:\/\/ address/,
      );
    },
  );

  it('accepts an HTTP address in a development build', () => {
    const config = resolveConfig({ NODE_ENV: 'development', SUNUP_API_URL: 'http://laptop:4000' });

    expect(config.extra).toMatchObject({ apiUrl: 'http://laptop:4000' });
  });

  it('removes a trailing slash from the API address', () => {
    const config = resolveConfig({ SUNUP_API_URL: 'https://api.example.com/' });

    expect(config.extra).toMatchObject({ apiUrl: 'https://api.example.com' });
  });

  it('reports a Maps key for its own platform only', () => {
    const config = resolveConfig({ GOOGLE_MAPS_ANDROID_KEY: 'key' });

    expect(config.extra).toMatchObject({
      android: { hasMapsKey: true },
      ios: { hasMapsKey: false },
    });
  });

  it.each([
    [undefined, false],
    ['./google-services.json', true],
  ])('with FIREBASE_ANDROID_FILE %p, includes the Crashlytics plugin: %p', (file, expected) => {
    const { plugins } = resolveConfig({ FIREBASE_ANDROID_FILE: file });

    expect(plugins?.includes('@react-native-firebase/crashlytics')).toBe(expected);
  });

  it("derives Google's URL scheme from the iOS client id", () => {
    const { plugins } = resolveConfig({ GOOGLE_IOS_CLIENT_ID: '12-ab.apps.googleusercontent.com' });

    expect(plugins).toContainEqual([
      '@react-native-google-signin/google-signin',
      { iosUrlScheme: 'com.googleusercontent.apps.12-ab' },
    ]);
  });
});
