import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { Client } from '../../backend/test/support/client';
import { Person, type SignUpOptions } from '../../backend/test/support/person';
import { freePort, Program } from '../../backend/test/support/services/program';
import type { MailServer } from '../../backend/test/support/services/smtp';

const SERVE = fileURLToPath(new URL('../../backend/dist/serve.js', import.meta.url));
const ADMIN = fileURLToPath(new URL('../../backend/src/cli/admin.ts', import.meta.url));
const MODERATOR_EMAIL = 'moderator@example.com';

export interface ServerOptions {
  demo?: boolean;
  /** Runs the server in production mode, sending its mail here. */
  mail?: MailServer;
  settings?: Record<string, string>;
  /** A backup file to start from. */
  backup?: string;
}

function restore(backup: string, DATA_DIR: string) {
  const env = { ...process.env, APP_MODE: 'dev', DATA_DIR };
  return promisify(execFile)(process.execPath, ['--import', 'tsx', ADMIN, 'restore', backup], {
    env,
  });
}

/** The built server in a process of its own, on an empty database. A restart keeps the port. */
export class AppServer {
  readonly nobody = new Client(this);

  private constructor(
    readonly url: string,
    private readonly dataDir: string,
    private readonly program: Program,
    readonly mail?: MailServer,
  ) {}

  static async create({ demo, mail, settings, backup }: ServerOptions = {}) {
    const PORT = String(await freePort());
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'nightlife-e2e-'));
    if (backup) await restore(backup, DATA_DIR);
    else await cp(process.env.TEMPLATE_DIR!, DATA_DIR, { recursive: true });
    const url = `http://127.0.0.1:${PORT}`;
    const mode = mail
      ? { SMTP_URL: mail.url, PUBLIC_URL: url, APP_MODE: 'production' }
      : { APP_MODE: 'dev' };
    const program = new Program(
      [process.execPath, SERVE, ...(demo ? ['--demo'] : [])],
      (output) => output.includes('Listening on'),
      { env: { ...mode, PORT, DATA_DIR, MODERATOR_EMAILS: MODERATOR_EMAIL, ...settings } },
    );
    return new AppServer(url, DATA_DIR, await program.start(), mail);
  }

  get output() {
    return this.program.output;
  }

  start = () => this.program.start();
  stop = () => this.program.stop('SIGTERM');

  async remove() {
    await this.program.stop();
    await rm(this.dataDir, { recursive: true, force: true });
  }

  signIn = (email?: string) => Person.signIn(this, email);
  signUp = (options?: SignUpOptions) => Person.signUp(this, options);
  moderator = () => this.signUp({ email: MODERATOR_EMAIL, displayName: 'Moderator' });

  setClock = (now: Date | string) =>
    this.nobody.call('POST /dev/clock', { body: { now: new Date(now).toISOString() } });
}
