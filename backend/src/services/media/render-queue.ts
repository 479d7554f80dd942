import { availableParallelism } from 'node:os';
import PQueue from 'p-queue';
import { checkImage, type ImageSource } from '../../adapters/check-image';
import { renderPhoto, type RenderedPhoto } from '../../adapters/images';
import { renderApart } from '../../adapters/render-apart';
import { unavailable } from '../../errors';

const MAX_WAITING_HEAVY = 8;

// Photos share Node's threads with file reads and token checks. Two are left to those.
const threadCount = Number(process.env.UV_THREADPOOL_SIZE) || 4;
const ordinary = new PQueue({
  concurrency: Math.max(1, Math.min(availableParallelism(), threadCount - 2)),
});
/** The app shrinks what it sends, so its photos never wait behind these. */
const heavy = new PQueue({ concurrency: 1 });

/** First come, first served, with a bound on the memory that decoding takes. */
export async function renderInTurn(source: ImageSource): Promise<RenderedPhoto> {
  const { isHeavy } = await checkImage(source);
  if (!isHeavy) return ordinary.add(() => renderPhoto(source));
  if (heavy.size >= MAX_WAITING_HEAVY) {
    throw unavailable('Too many very large photos are waiting. Try again in a moment.', 'busy');
  }
  return heavy.add(() => renderApart(source));
}
