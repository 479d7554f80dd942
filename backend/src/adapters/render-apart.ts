import { fork } from 'node:child_process';
import { once } from 'node:events';
import { extname } from 'node:path';
import { MINUTE_MS } from '@nightlife/contract/limits';
import { ApiError, tooLarge } from '../errors';
import type { ImageSource } from './check-image';
import type { RenderedPhoto } from './images';

export type RenderReply =
  RenderedPhoto | { refusal: [status: number, code: string, message: string] };

/** `.js` in the bundle, and `.ts` when run from the source. */
const EXTENSION = extname(import.meta.url);

/** Renders in a process of its own. Each of our threads would keep a large decode's memory. */
export async function renderApart(source: ImageSource): Promise<RenderedPhoto> {
  const child = fork(new URL(`render-process${EXTENSION}`, import.meta.url), {
    execArgv: EXTENSION === '.ts' ? ['--import', 'tsx'] : [],
    // With a fixed threshold, glibc gives large blocks back as soon as they are freed.
    env: { ...process.env, MALLOC_MMAP_THRESHOLD_: '131072' },
    serialization: 'advanced',
    timeout: MINUTE_MS,
  });
  let reply: RenderReply | undefined;
  child.once('message', (message: RenderReply) => (reply = message));
  child.send(source);
  await once(child, 'close');
  if (child.killed) throw tooLarge('That photo takes too long to read. Use a smaller one.');
  if (!reply) throw new Error('The process that renders large photos has failed.');
  if ('refusal' in reply) throw new ApiError(...reply.refusal);
  return reply;
}
