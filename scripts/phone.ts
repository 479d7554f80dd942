import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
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
On an iPhone, Expo Go also needs a sign-in: see docs/phone.md.
`);

// Expo prints the code. It starts with no shell between, so that stopping it stops the bundler.
const bundler = spawn(
  process.execPath,
  ['expo-cli.js', 'start', '--go', ...process.argv.slice(2)],
  {
    cwd: 'frontend',
    stdio: 'inherit',
    env: {
      ...process.env,
      // The bundler hands out the key, so it does not announce itself to the network.
      EXPO_UNSTABLE_BONJOUR: '0',
      REACT_NATIVE_PACKAGER_HOSTNAME: HOST,
      EXPO_PUBLIC_SERVER_URL: PUBLIC_URL,
      EXPO_PUBLIC_DEV_KEY: DEV_KEY,
    },
  },
);
// Either one ends the other. Expo reads the keyboard, so Ctrl-C reaches it alone.
const until = once(bundler, 'exit');
await startDevServer({ demo: true, settings: { HOST, PORT, PUBLIC_URL, DEV_KEY }, until });
bundler.kill();
process.exitCode ||= bundler.exitCode ?? 0;
