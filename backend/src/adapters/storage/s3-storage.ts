import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import pRetry from 'p-retry';
import { z } from 'zod';
import type { Config } from '../../config';
import { checkedName, isValidName, type Storage } from './storage';

const TIMEOUT_MS = 15_000;
const RETRIES = 2;

const xml = new XMLParser({ parseTagValue: false, isArray: (tag) => tag === 'Contents' });
const listingPage = z.object({
  ListBucketResult: z
    .object({
      Contents: z.array(z.object({ Key: z.string() })).default([]),
      IsTruncated: z.stringbool(),
      NextContinuationToken: z.string().optional(),
    })
    .refine((page) => !page.IsTruncated || page.NextContinuationToken, 'The listing broke off.'),
});

export function createS3Storage(bucketUrl: string, config: Config): Storage {
  const bucket = bucketUrl.replace(/\/+$/, '');
  const client = new AwsClient({
    accessKeyId: config.S3_ACCESS_KEY_ID ?? '',
    secretAccessKey: config.S3_SECRET_ACCESS_KEY ?? '',
    region: config.S3_REGION,
    service: 's3',
    retries: RETRIES,
  });

  /** The client retries a 5xx by itself, but not a connection that breaks. */
  function exchange(path: string, request: RequestInit): Promise<[Response, Buffer]> {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    return pRetry(
      async () => {
        const response = await client.fetch(`${bucket}/${path}`, { ...request, signal });
        return [response, Buffer.from(await response.arrayBuffer())];
      },
      { retries: RETRIES, minTimeout: 100, signal },
    );
  }

  /** Null stands for a missing object. A missing bucket is an error like any other. */
  async function call(
    method: string,
    path: string,
    body?: Uint8Array<ArrayBuffer>,
  ): Promise<Buffer | null> {
    const [response, reply] = await exchange(path, { method, body });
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
      for (let from = ''; ;) {
        const reply = String(await call('GET', `?list-type=2${from}`));
        const page = listingPage.parse(xml.parse(reply)).ListBucketResult;
        yield* page.Contents.map(({ Key }) => Key).filter(isValidName);
        if (!page.IsTruncated) return;
        from = `&continuation-token=${encodeURIComponent(page.NextContinuationToken!)}`;
      }
    },
  };
}
