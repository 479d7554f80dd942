import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { createRequire } from 'node:module';
import { createProxyServer } from 'http-proxy-3';

const HOST = '127.0.0.1';
const port = Number(process.env.PORT ?? 3000);
const [serverPort, bundlerPort] = [port + 1, port + 2];
const address = `http://${HOST}:${port}`;

function start(cwd: string, args: string[], settings: Record<string, string>): ChildProcess {
  const env = { ...process.env, ...settings };
  return spawn(process.execPath, args, { cwd, env, stdio: ['ignore', 'inherit', 'inherit'] });
}

const tsx = createRequire(import.meta.url).resolve('tsx/cli');
const programs = [
  start('.', [tsx, 'watch', '--clear-screen=false', 'backend/src/cli/serve.ts', '--demo'], {
    APP_MODE: 'dev',
    HOST,
    PORT: `${serverPort}`,
    PUBLIC_URL: address,
  }),
  start('frontend', ['expo-cli.js', 'start', '--web', '--localhost', '--port', `${bundlerPort}`], {
    BROWSER: 'none',
    // Without it, Expo announces itself to the network and downloads a debugger for phones.
    EXPO_UNSTABLE_HEADLESS: '1',
  }),
];

// The web app talks to the origin that served it, so one address stands in front of both.
function route({ url = '' }: IncomingMessage): { target: string } {
  const isApi = /^\/(api|socket\.io)\//.test(url);
  return { target: isApi ? `http://${HOST}:${serverPort}` : `http://localhost:${bundlerPort}` };
}

const proxy = createProxyServer();
// While the server restarts, the app sees a lost connection, and recovers as it would from any.
proxy.on('error', (_error, _request, response) => response.destroy());
createServer((request, response) => proxy.web(request, response, route(request)))
  .on('upgrade', (request, socket, head) => proxy.ws(request, socket, head, route(request)))
  .listen(port, HOST, () => console.log(`Open ${address}. App and server reload on save.`));

process.on('exit', () => programs.forEach((program) => program.kill()));
process.on('SIGINT', () => process.exit()).on('SIGTERM', () => process.exit());
const [code] = await Promise.race(programs.map((program) => once(program, 'exit')));
process.exit(code ?? 1);
