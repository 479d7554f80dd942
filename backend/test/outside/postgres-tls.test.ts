import { afterAll, expect, it } from 'vitest';
import { useServer } from '../support/server';
import { runCli } from '../support/server-process';
import { useCertificates } from '../support/services/certificates';
import { createDatabase, startPostgres } from '../support/services/postgres';

const tls = useCertificates();
const postgres = await startPostgres({ tls });
afterAll(postgres.remove);
const url = await createDatabase(postgres.url);
const server = useServer({ DATABASE_URL: `${url}?sslmode=verify-full&sslrootcert=${tls.ca}` });

it('uses TLS on every connection, given the private authority', async () => {
  await server.signUp();
  const { rows } = await server.context.db.execute(`
    select distinct ssl from pg_stat_ssl join pg_stat_activity using (pid)
    where datname = current_database() and backend_type = 'client backend'`);
  expect(rows).toEqual([{ ssl: true }]);
});

it.each(['require', 'verify-full'])('names sslrootcert when sslmode=%s lacks it', async (mode) => {
  const DATABASE_URL = `${url}?sslmode=${mode}`;
  expect(await runCli('serve', { ...server.environment, DATABASE_URL })).toEqual({
    code: 1,
    output: expect.stringMatching(/Cannot use DATABASE_URL: .*Add sslrootcert=/),
  });
});
