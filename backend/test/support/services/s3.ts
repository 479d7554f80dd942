import { randomBytes } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { findProgram, freePort, Program } from './program';

const credentials = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };
const client = new AwsClient({ ...credentials, service: 's3', region: 'us-east-1', retries: 0 });

/** Returns the settings that put photos in a new bucket. */
export async function createBucket(serverUrl: string) {
  const S3_URL = `${serverUrl}/test-${randomBytes(8).toString('hex')}`;
  const response = await client.fetch(S3_URL, { method: 'PUT' });
  if (!response.ok) throw new Error(`No bucket: ${await response.text()}`);
  return {
    S3_URL,
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  };
}

async function takesWrites(serverUrl: string) {
  try {
    const { S3_URL } = await createBucket(serverUrl);
    return (await client.fetch(`${S3_URL}/probe`, { method: 'PUT', body: 'x'.repeat(4096) })).ok;
  } catch {
    return false;
  }
}

/** SeaweedFS, with its S3 gateway. */
export async function startS3() {
  const folder = await mkdtemp(join(tmpdir(), 'nightlife-s3-'));
  const identity = {
    name: 'test',
    credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));
  const listeners = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [
    `${part}.port`,
    `${part}.port.grpc`,
  ]);
  const ports = await Promise.all(listeners.map(() => freePort()));
  const url = `http://127.0.0.1:${ports[0]}`;

  const program = await new Program(
    [
      findProgram('weed'),
      'server',
      '-s3',
      `-dir=${folder}`,
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-s3.ip.bind=127.0.0.1',
      '-s3.config=s3.json',
      '-s3.port.iceberg=0',
      '-s3.localSocket=s3.sock',
      '-filer.localSocket=filer.sock',
      '-master.telemetry=false',
      '-master.electionTimeout=1s',
      // Each bucket takes a volume, and each test file takes a bucket.
      '-master.volumeSizeLimitMB=64',
      '-volume.max=2000',
      '-volume.minFreeSpace=0',
      ...listeners.map((listener, index) => `-${listener}=${ports[index]}`),
    ],
    () => takesWrites(url),
    // One volume per bucket is plenty, and quicker to make than the usual seven.
    { cwd: folder, env: { WEED_MASTER_VOLUME_GROWTH_COPY_1: '1' } },
  ).start();
  return {
    url,
    program,
    async remove() {
      await program.stop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
