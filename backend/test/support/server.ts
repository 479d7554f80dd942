import { rm } from 'node:fs/promises';
import { afterAll, beforeAll } from 'vitest';
import { loadConfig, type Environment } from '../../src/config';
import type { Feature } from '../../src/features/feature';
import { startServer, type RunningServer } from '../../src/server';
import { Client } from './client';
import { freshEnvironment, MODERATOR_EMAIL } from './environment';
import { Person, type SignUpOptions } from './person';

/** The real server, in this process, on a free port and an empty database. */
export class TestServer {
  running!: RunningServer;
  environment!: Environment;
  readonly nobody = new Client(this);

  constructor(
    private readonly settings: Environment = {},
    private readonly features: Feature[] = [],
  ) {}

  get url() {
    return this.running.url;
  }

  get context() {
    return this.running.context;
  }

  async start(clockOffsetMs = 0) {
    this.environment ??= { ...(await freshEnvironment()), ...this.settings };
    // Set before the tasks are scheduled, or a clock that is ahead would make them all due.
    const setClock: Feature = { start: ({ clock }) => clock.setOffset(clockOffsetMs) };
    const options = { features: [setClock, ...this.features], checkResponses: true };
    this.running = await startServer(loadConfig(this.environment), options);
    return this;
  }

  /** Keeps the data and the running clock, and gets a new port, which every Person follows. */
  async restart() {
    const clockOffsetMs = this.now().getTime() - Date.now();
    await this.running.stop();
    await this.start(clockOffsetMs);
  }

  async stop() {
    await this.running?.stop();
    await rm(this.environment.DATA_DIR!, { recursive: true, force: true });
  }

  signIn = (email?: string) => Person.signIn(this, email);
  signUp = (options?: SignUpOptions) => Person.signUp(this, options);
  moderator = () => this.signUp({ email: MODERATOR_EMAIL, displayName: 'Moderator' });

  now = () => this.context.clock.now();
  /** Returns once the jobs that are due, and every recurring task, have run. */
  setClock = (now: Date | string) =>
    this.nobody.call('POST /dev/clock', { body: { now: new Date(now).toISOString() } });
  advance = (ms: number) => this.setClock(new Date(this.now().getTime() + ms));
  finishJobs = () => this.running.jobs.drain();
}

/** One server for all the tests of a file, or of a `describe`. */
export function useServer(settings?: Environment, features?: Feature[]) {
  const server = new TestServer(settings, features);
  beforeAll(async () => void (await server.start()));
  afterAll(() => server.stop());
  return server;
}
