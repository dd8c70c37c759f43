import concurrently from 'concurrently';

const SERVER_URL = 'http://127.0.0.1:3000';
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

// Offline mode skips Expo's account and version checks, so the command behaves the same with and without internet.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

console.log(`
  Preview:          http://localhost:${PREVIEW_PORT}/preview.html
  Metro for phones: http://localhost:${METRO_PORT}
  Server:           ${SERVER_URL}
`);

// The app runs without the server, so one command ending does not stop the others.
const { result } = concurrently([
  { name: 'server', command: 'npm --silent --prefix server run dev' },
  {
    name: 'phone',
    command: `expo start --dev-client --port ${METRO_PORT}`,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? SERVER_URL },
  },
  {
    name: 'preview',
    command: `tsx dev/prepare-public-files.ts && expo start dev --port ${PREVIEW_PORT}`,
    env: EXPO_ENVIRONMENT,
  },
]);

result.catch(() => {
  process.exitCode = 1;
});
