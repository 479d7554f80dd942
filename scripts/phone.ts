import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import QRCode from 'qrcode';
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

const { values } = parseArgs({ options: { port: { type: 'string', short: 'p' } }, strict: false });
const bundlerPort = String(values.port ?? 8081);

await buildAll();

// Anyone on the network can load the bundle, so the key is only in what is printed here.
const withKey = (address: string): string => `${address}/?devKey=${DEV_KEY}`;
const expoGoLink = withKey(`exp://${HOST}:${bundlerPort}/--`);
console.log(`
${await QRCode.toString(expoGoLink, { type: 'terminal', small: true })}
Once the server is listening, scan this with a phone on the same network.
Whoever has the code or these links can sign in as anyone in the demo.

  Expo Go            ${expoGoLink}
  Browser            ${withKey(PUBLIC_URL)}
  Development build  ${withKey('nightlife://')}

If the address is wrong, set HOST. On an iPhone, Expo Go also needs a sign-in: see docs/phone.md.
`);

// It starts with no shell between, so that stopping it stops the bundler.
const bundler = spawn(
  process.execPath,
  ['expo-cli.js', 'start', '--go', '--port', bundlerPort, ...process.argv.slice(2)],
  {
    cwd: 'frontend',
    // Away from the terminal, Expo prints no code of its own, which would lack the key.
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      // Without it, Expo announces itself to the network and downloads a debugger.
      EXPO_UNSTABLE_HEADLESS: '1',
      REACT_NATIVE_PACKAGER_HOSTNAME: HOST,
      EXPO_PUBLIC_SERVER_URL: PUBLIC_URL,
    },
  },
);
bundler.stdout.pipe(process.stdout);
// Either one ends the other.
const until = once(bundler, 'exit');
await startDevServer({ demo: true, settings: { HOST, PORT, PUBLIC_URL, DEV_KEY }, until });
bundler.kill();
process.exitCode ||= bundler.exitCode ?? 0;
