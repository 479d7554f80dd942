import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { freshEnvironment } from '../support/environment';
import { eventually } from '../support/live-client';
import { useServer } from '../support/server';
import { runCli, ServerProcess } from '../support/server-process';

describe('a running embedded database', () => {
  const server = useServer();
  const query = async (text: string) => (await server.context.db.execute(sql.raw(text))).rows;

  it('refuses a second process on its folder', async () => {
    const { code, output } = await runCli('serve', server.environment);
    expect([code, output]).toEqual([
      1,
      expect.stringContaining('Another process is already using'),
    ]);
    expect((await server.nobody.get('/health')).status).toBe(200);
  });

  it('is vacuumed and analyzed', async () => {
    await query('create table churn as select generate_series(1, 2000) as n');
    await query('delete from churn where n > 1000');
    await server.advance(0);
    const [stats] = await query(`
      select vacuum_count, analyze_count, n_dead_tup from pg_stat_user_tables where relname = 'churn'`);
    expect(stats).toEqual({ vacuum_count: 1, analyze_count: 1, n_dead_tup: 0 });
  });

  it('leaves a large table alone after a few changes, also when its statistics were lost', async () => {
    await query('create table large as select generate_series(1, 5000) as n');
    await server.advance(0);
    await query('select pg_stat_reset()');
    await query('delete from large where n <= 100');
    await server.advance(0);
    const [stats] = await query(`
      select vacuum_count, n_dead_tup from pg_stat_user_tables where relname = 'large'`);
    expect(stats).toEqual({ vacuum_count: 0, n_dead_tup: 100 });
  });

  it('keeps the system tables from growing', async () => {
    await query(`create table wide as select md5(n::text) as a, md5(md5(n::text)) as b, n
      from generate_series(1, 300) as n`);
    const sizeAfterChurn = async () => {
      for (let round = 0; round < 100; round++) await query('analyze wide');
      await server.advance(0);
      return Number(
        (await query("select pg_total_relation_size('pg_statistic') as size"))[0]!.size,
      );
    };
    await sizeAfterChurn();
    const settled = await sizeAfterChurn();
    for (let day = 0; day < 3; day++) await sizeAfterChurn();
    expect(await sizeAfterChurn()).toBeLessThan(1.3 * settled);
  });

  it('advances the frozen transaction id of every database', async () => {
    const age = async () =>
      Number((await query('select max(age(datfrozenxid)) as age from pg_database'))[0]!.age);
    await query(
      'do $$ begin for n in 1..3000 loop perform txid_current(); commit; end loop; end $$',
    );
    expect(await age()).toBeGreaterThan(3000);
    await server.advance(0);
    expect(await age()).toBeLessThan(500);
    await server.restart();
    await server.signUp();
  });

  it('answers a socket while a query is running', async () => {
    const live = await (await server.signUp()).connect();
    let isDone = false;
    const slow = query('select count(*) from generate_series(1, 1500000)').then(
      () => (isDone = true),
    );
    await live.settle();
    expect(isDone).toBe(false);
    await slow;
  });

  it('carries large statements and replies, and outlasts many errors', async () => {
    const text = 'é🎉'.repeat(500_000);
    const { rows } = await server.context.db.execute(sql`select ${text}::text as text`);
    expect(rows[0]!.text === text).toBe(true);
    for (let attempt = 0; attempt < 1500; attempt++) {
      await expect(server.context.db.execute(sql`select 1 / ${0}::int`)).rejects.toThrow();
    }
    expect(await query('select 1 as one')).toEqual([{ one: 1 }]);
  });
});

it('syncs each commit to the disk, and starts again after kill -9', async () => {
  const environment = await freshEnvironment();
  const [spy, tally] = ['spy.cjs', 'syncs'].map((name) => join(environment.DATA_DIR, name));
  await writeFile(
    spy!,
    `const fs = require('node:fs');
     const { fsyncSync } = fs;
     fs.fsyncSync = (file) => (fsyncSync(file), fs.appendFileSync(${JSON.stringify(tally)}, '.'));
     require('node:module').syncBuiltinESMExports();`,
  );
  const server = await ServerProcess.forTest({ ...environment, NODE_OPTIONS: `--require ${spy}` });
  const person = await server.signUp();

  const before = (await readFile(tally!)).length;
  for (let edit = 1; edit <= 10; edit++) {
    await person.call('PUT /me', { body: { displayName: `Edit ${edit}` } });
  }
  expect((await readFile(tally!)).length - before).toBeGreaterThanOrEqual(10);

  await server.stop('SIGKILL');
  await server.start();
  expect((await person.call('GET /me')).displayName).toBe('Edit 10');
});

it('exits rather than hang when its log cannot be written, and keeps every commit', async () => {
  const environment = await freshEnvironment();
  const [disk, isFull] = ['disk.cjs', 'full'].map((name) => join(environment.DATA_DIR, name));
  await writeFile(
    disk!,
    `const fs = require('node:fs');
     const { writeSync } = fs;
     fs.writeSync = (file, ...rest) => {
       if (file <= 2 || !fs.existsSync(${JSON.stringify(isFull)})) return writeSync(file, ...rest);
       throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
     };
     require('node:module').syncBuiltinESMExports();`,
  );
  const server = await ServerProcess.forTest({ ...environment, NODE_OPTIONS: `--require ${disk}` });
  const person = await server.signUp({ displayName: 'Saved' });

  await writeFile(isFull!, '');
  await expect(person.put('/me', { displayName: 'Too late' })).rejects.toThrow();
  expect(await server.stop()).toBe(1);
  await eventually(() => expect(server.output).toContain('the disk of DATA_DIR has space'));

  await rm(isFull!);
  await server.start();
  expect((await person.call('GET /me')).displayName).toBe('Saved');
});
