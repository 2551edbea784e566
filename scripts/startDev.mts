import concurrently from 'concurrently';

console.log(`Starting Sunup. Ctrl-C stops the server and the app.

  Phone     Scan the QR code with Expo Go, on this computer's network.
  Preview   http://localhost:8081
  Sign in   Tap "Continue with Google" and pick a test login, or enter
            any email address: its code is printed here.
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev', cwd: 'server', prefixColor: 'blue' },
    {
      name: 'app',
      command: 'expo start dev --go --offline',
      // Expo prints its QR code and reads its shortcut keys only when it has the terminal itself.
      raw: true,
      // With expo-dev-client installed, the QR code would open a page that asks which app to use.
      env: { EXPO_NO_REDIRECT_PAGE: '1' },
    },
  ],
  { killOthersOn: ['success', 'failure'], successCondition: 'first' },
);

await result.catch(() => {
  process.exitCode = 1;
});
