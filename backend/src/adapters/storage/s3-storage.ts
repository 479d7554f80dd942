import { AwsClient } from 'aws4fetch';
import type { Config } from '../../config';
import { checkedName, type Storage } from './storage';

const TIMEOUT_MS = 15_000;

export function createS3Storage(bucketUrl: string, config: Config): Storage {
  const bucket = bucketUrl.replace(/\/+$/, '');
  const client = new AwsClient({
    accessKeyId: config.S3_ACCESS_KEY_ID ?? '',
    secretAccessKey: config.S3_SECRET_ACCESS_KEY ?? '',
    region: config.S3_REGION,
    service: 's3',
    retries: 2,
  });

  /** Null stands for a missing object. A missing bucket is an error like any other. */
  async function call(
    method: string,
    path: string,
    body?: Uint8Array<ArrayBuffer>,
  ): Promise<Buffer | null> {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const response = await client.fetch(`${bucket}/${path}`, { method, body, signal });
    const reply = Buffer.from(await response.arrayBuffer());
    if (response.ok) return reply;
    const code = /<Code>(\w+)<\/Code>/.exec(reply.toString())?.[1];
    if (code === 'NoSuchKey') return null;
    throw new Error(`The photo store answered ${method} with ${response.status} ${code ?? ''}`);
  }

  return {
    async put(name, bytes) {
      await call('PUT', checkedName(name), new Uint8Array(bytes));
    },
    get: (name) => call('GET', checkedName(name)),
    async remove(name) {
      await call('DELETE', checkedName(name));
    },
    async *list() {
      for (let last: string | undefined = ''; last !== undefined;) {
        const page: string = String(await call('GET', `?list-type=2&start-after=${last}`));
        const names = Array.from(page.matchAll(/(?<=<Key>)[\w.-]+(?=<\/Key>)/g), ([name]) => name);
        yield* names;
        last = page.includes('<IsTruncated>true') ? names.at(-1) : undefined;
      }
    },
  };
}
