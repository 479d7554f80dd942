import { spawn, type SpawnOptions } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { errorCode } from '../../../src/errors';

const START_TIMEOUT_MS = 90_000;

/** Looks in TEST_PROGRAMS_PATH, then on PATH, then in `folders`. */
export function findProgram(name: string, folders: string[] = []) {
  const searched = [process.env.TEST_PROGRAMS_PATH, process.env.PATH]
    .flatMap((list) => list?.split(delimiter) ?? [])
    .concat(folders);
  const path = searched.map((folder) => join(folder, name)).find(existsSync);
  if (!path) throw new Error(`Install ${name}, or add its folder to PATH or TEST_PROGRAMS_PATH.`);
  return path;
}

/** Below the range from which the system gives ports to connections and to `listen(0)`. */
const OWN_PORTS = [20_000, 30_000] as const;

/** Held until this process ends, a UDP socket tells other test processes that its number is taken. */
async function claim(port: number) {
  const token = createSocket('udp4').unref();
  try {
    await once(token.bind(port, '127.0.0.1'), 'listening');
    const probe = createServer().listen(port, '127.0.0.1');
    await once(probe, 'listening');
    await once(probe.close(), 'close');
    return true;
  } catch (error) {
    token.close();
    if (errorCode(error) !== 'EADDRINUSE') throw error;
    return false;
  }
}

/** A port that stays free while its program starts, or is down for a while. */
export async function freePort() {
  for (;;) {
    const port = randomInt(...OWN_PORTS);
    if (await claim(port)) return port;
  }
}

/** A child process that a test can stop and start again. */
export class Program {
  output = '';
  private child?: ReturnType<typeof spawn>;

  constructor(
    private readonly command: string[],
    private readonly isReady: (output: string) => boolean | Promise<boolean>,
    private readonly options: SpawnOptions = {},
  ) {}

  get pid() {
    return this.child?.pid;
  }

  get isRunning() {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }

  async start() {
    const [path, ...args] = this.command;
    const child = (this.child = spawn(path!, args, { ...this.options, stdio: 'pipe' }));
    const kill = () => child.kill('SIGKILL');
    process.once('exit', kill);
    let hasClosed = false;
    child.once('close', () => {
      hasClosed = true;
      process.off('exit', kill);
    });
    this.output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream?.on('data', (chunk) => (this.output += chunk));
    }

    const deadline = Date.now() + START_TIMEOUT_MS;
    while (!(await this.isReady(this.output))) {
      if (hasClosed || Date.now() > deadline) {
        kill();
        throw new Error(`${path} did not start:\n${this.output.slice(-3000)}`);
      }
      await pause(25);
    }
    return this;
  }

  /** Resolves with the exit code. */
  async stop(signal: NodeJS.Signals = 'SIGKILL') {
    if (this.child && this.isRunning) {
      this.child.kill(signal);
      await once(this.child, 'exit');
    }
    return this.child?.exitCode;
  }
}
