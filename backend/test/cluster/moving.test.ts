import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { expect, inject, it, onTestFinished } from 'vitest';
import { contentsOf } from '../support/contents';
import { freshEnvironment } from '../support/environment';
import { createScene } from '../support/scene';
import { TestServer } from '../support/server';
import { runCli } from '../support/server-process';
import { createDatabase } from '../support/services/postgres';

it('moves a stopped embedded installation to PostgreSQL and S3', async () => {
  const { templateDir, postgresUrl } = inject('services');
  const [small, large] = [new TestServer(), new TestServer()];
  onTestFinished(async () => void (await Promise.all([small.stop(), large.stop()])));
  small.environment = await freshEnvironment({ templateDir });
  const scene = createScene(await small.start());
  for (const make of [scene.report, scene.message, scene.guest, scene.qrCode]) await make();
  await small.finishJobs();
  const contents = await contentsOf(small.context);
  large.environment = {
    ...(await freshEnvironment()),
    DATABASE_URL: await createDatabase(postgresUrl!, 'template0'),
    JWT_SECRET: small.context.secret.toString(),
  };
  await small.running.stop();

  const file = join(small.environment.DATA_DIR!, 'move.tar');
  expect(await runCli('admin', small.environment, 'backup', file)).toMatchObject({ code: 0 });
  expect(await runCli('admin', large.environment, 'restore', file)).toMatchObject({ code: 0 });

  await large.start();
  expect(await contentsOf(large.context)).toEqual(contents);
  const { items } = await (await scene.owner()).via(large).call('GET /feed');
  expect(items).toMatchObject([{ id: (await scene.post()).id }]);
});

it('names what makes a database unfit', async () => {
  const postgresUrl = inject('services').postgresUrl!;
  const admin = new pg.Client(`${postgresUrl}/postgres`);
  await admin.connect();
  onTestFinished(() => admin.end());
  await admin.query('create user visitor');
  const unfit = {
    'must be UTF8': await createDatabase(postgresUrl, "template0 encoding 'SQL_ASCII' locale 'C'"),
    'may not create': (await createDatabase(postgresUrl)).replace('postgres@', 'visitor@'),
  };
  const environment = await freshEnvironment();
  onTestFinished(() => rm(environment.DATA_DIR, { recursive: true }));
  for (const [cause, DATABASE_URL] of Object.entries(unfit)) {
    expect(await runCli('serve', { ...environment, DATABASE_URL })).toEqual({
      code: 1,
      output: expect.stringContaining(cause),
    });
  }
});
