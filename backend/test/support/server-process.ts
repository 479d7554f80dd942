import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import type { Environment } from '../../src/config';
import { Client } from './client';
import { SHORT_LIVED } from './node-flags';
import { Person, type SignUpOptions } from './person';
import { freePort, Program } from './services/program';
import type { MailServer } from './services/smtp';
import { CACHE_DIR } from './setup/template';

const LISTENING = /Listening on (\S+)/;

/** The built server in a process of its own. It keeps its port when it starts again. */
export class ServerProcess extends Program {
  readonly nobody: Client;
  /** Where a production server's sign-in codes arrive. */
  mail?: MailServer;

  private constructor(
    readonly url: string,
    readonly environment: Environment,
    launcher: string[],
  ) {
    super(
      [...launcher, process.execPath, ...SHORT_LIVED, join(CACHE_DIR, 'serve.js')],
      (output) => LISTENING.test(output),
      { env: { PATH: process.env.PATH, ...environment } },
    );
    this.nobody = new Client(this);
  }

  static async create(environment: Environment, launcher: string[] = []) {
    const PORT = `${await freePort()}`;
    return new ServerProcess(`http://127.0.0.1:${PORT}`, { ...environment, PORT }, launcher);
  }

  /** Runs until the end of the test in hand. */
  static async forTest(environment: Environment, launcher?: string[]) {
    const server = await ServerProcess.create(environment, launcher);
    onTestFinished(() => server.remove());
    return server.start();
  }

  signUp = (options?: SignUpOptions) => Person.signUp(this, options);

  async remove() {
    await this.stop();
    await rm(this.environment.DATA_DIR!, { recursive: true, force: true, maxRetries: 3 });
  }
}

/** Runs a built command to its end. */
export function runCli(name: 'serve' | 'admin', env: Environment, ...args: string[]) {
  return new Promise<{ code: unknown; output: string }>((resolve) => {
    const script = join(CACHE_DIR, `${name}.js`);
    execFile(
      process.execPath,
      [...SHORT_LIVED, script, ...args],
      { env, timeout: 50_000 },
      (error, out, err) => resolve({ code: error ? error.code : 0, output: out + err }),
    );
  });
}
