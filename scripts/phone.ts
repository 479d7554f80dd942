import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { networkInterfaces } from 'node:os';
import { buildAll } from './build-all';
import { startDevServer } from './dev-server';

function localNetworkAddress(): string {
  const card = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (card) return card.address;
  console.error("This machine is on no network. Join the phone's, or set HOST to an address.");
  process.exit(1);
}

const PORT = process.env.PORT ?? '3000';
const HOST = process.env.HOST ?? localNetworkAddress();
const PUBLIC_URL = `http://${HOST}:${PORT}`;
const DEV_KEY = randomBytes(12).toString('base64url');

await buildAll();
console.log(`
The demo is open to your local network at ${PUBLIC_URL}.
Anyone there who loads the app can sign in as anyone, so use a network that you trust.
Scan the code below with a phone on the same network. If the address is wrong, set HOST.
`);

// Expo prints the code, and tells the app this machine's address.
const bundler = spawn('npx expo start --go', {
  cwd: 'frontend',
  shell: true,
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    REACT_NATIVE_PACKAGER_HOSTNAME: HOST,
    EXPO_PUBLIC_SERVER_PORT: PORT,
    EXPO_PUBLIC_DEV_KEY: DEV_KEY,
  },
});
// Expo reads the keyboard, so Ctrl-C reaches it alone.
bundler.once('exit', () => process.kill(process.pid, 'SIGTERM'));
await startDevServer({ demo: true, settings: { HOST, PORT, PUBLIC_URL, DEV_KEY } });
bundler.kill();
