import { spawn } from 'node:child_process';
import { once } from 'node:events';

interface Options {
  demo: boolean;
  settings?: Record<string, string>;
  /** The server is stopped once this settles. */
  until?: Promise<unknown>;
}

/** Runs the built server in dev mode until it stops, and takes over its exit code. */
export async function startDevServer({ demo, settings, until }: Options): Promise<void> {
  console.log('Starting the server…');
  const server = spawn(process.execPath, ['backend/dist/serve.js', ...(demo ? ['--demo'] : [])], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, APP_MODE: 'dev', ...settings },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.on(signal, () => server.kill(signal));
  void until?.finally(() => server.kill());
  await once(server, 'exit');
  process.exitCode = server.exitCode ?? 1;
}
