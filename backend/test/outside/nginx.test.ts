import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { io } from 'socket.io-client';
import { expect, it, onTestFinished, inject } from 'vitest';
import { freshEnvironment } from '../support/environment';
import { solidImage } from '../support/posting';
import { ServerProcess } from '../support/server-process';
import { useCertificates } from '../support/services/certificates';
import { findProgram, freePort, Program } from '../support/services/program';
import { MailServer } from '../support/services/smtp';

const tls = useCertificates();
const ca = readFileSync(tls.ca, 'utf8');
const address = `127.0.0.1:${await freePort()}`;
const PUBLIC_URL = `https://${address}`;

/** The block that the operating page gives, with only its ports and files changed. */
function documentedSite(serverUrl: string) {
  const page = readFileSync(join(import.meta.dirname, '../../../docs/operating.md'), 'utf8');
  return /```nginx\n(.*?)```/s
    .exec(page)![1]!
    .replace(/listen \d+/, `listen ${address}`)
    .replace(/proxy_pass [^;]+/, `proxy_pass ${serverUrl}`)
    .replace(/ssl_certificate [^;]+/, `ssl_certificate ${tls.cert}`)
    .replace(/ssl_certificate_key [^;]+/, `ssl_certificate_key ${tls.key}`);
}

async function startNginx(site: string) {
  const folder = await mkdtemp(join(tmpdir(), 'nightlife-nginx-'));
  const paths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (name) => `${name}_temp_path ${name};`,
  );
  await writeFile(
    join(folder, 'nginx.conf'),
    `daemon off; master_process off; pid nginx.pid; events {}
    http { access_log off; ${paths.join(' ')} ${site} }`,
  );
  const nginx = new Program(
    [findProgram('nginx', ['/usr/sbin']), '-p', folder, '-c', 'nginx.conf', '-e', 'stderr'],
    () => call('GET', '/health').then(Boolean, () => false),
  );
  onTestFinished(() => nginx.stop().then(() => rm(folder, { recursive: true })));
  await nginx.start();
}

/** `fetch` cannot be told of a private authority. */
async function call(method: string, path: string, body?: object, token = ''): Promise<any> {
  const encoded = new Response(body instanceof FormData ? body : JSON.stringify(body));
  const headers = { ...Object.fromEntries(encoded.headers), authorization: `Bearer ${token}` };
  const bytes = Buffer.from(await encoded.arrayBuffer());
  const outgoing = request(`${PUBLIC_URL}/api${path}`, { method, headers, ca }).end(bytes);
  const [reply] = await once(outgoing, 'response');
  expect(reply.statusCode, path).toBe(200);
  return json(reply);
}

it('signs in, uploads and receives a live post behind the documented nginx', async () => {
  const mail = await new MailServer().start();
  onTestFinished(async () => void (await mail.stop()));
  const server = await ServerProcess.forTest({
    ...(await freshEnvironment({ templateDir: inject('services').templateDir })),
    APP_MODE: undefined,
    SMTP_URL: mail.url,
    PUBLIC_URL,
  });
  await startNginx(documentedSite(server.url));

  const email = 'ana@example.com';
  await call('POST', '/auth/email', { email });
  const { accessToken: token } = await call('POST', '/auth/email', {
    email,
    code: mail.codeFor(email),
  });
  await call('PUT', '/me', { displayName: 'Ana', birthDate: '1990-01-01', gender: 'woman' }, token);

  const socket = io(PUBLIC_URL, { transports: ['websocket'], auth: { token }, ca });
  onTestFinished(() => void socket.close());
  expect(await socket.emitWithAck('feed.watch', { scope: 'global' })).toMatchObject({ ok: true });
  const heard = new Promise((resolve) => socket.once('post.new', resolve));

  // Far more than the megabyte that nginx allows by default.
  const photo = await solidImage(2500, 2500).png({ compressionLevel: 0 }).toBuffer();
  expect(photo.length).toBeGreaterThan(18_000_000);
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(photo)]), 'photo.png');
  const { key: photoKey } = await call('POST', '/media', form, token);
  const venue = await call('POST', '/venues', { name: 'Depot', lat: 52.5, lng: 13.4 }, token);
  const tags = { occupancy: 'packed', vibe: 'wild' };
  const { id } = await call(
    'POST',
    '/posts',
    { clientId: randomUUID(), venueId: venue.id, photoKey, ...tags },
    token,
  );

  expect(await heard).toMatchObject({ id, photoKey });
});
