import type { Context } from '../../context';

/** Runs `work` on this server every so often, never twice at once. Returns what stops it. */
export function repeat(
  context: Context,
  everyMs: number,
  work: () => unknown,
): () => Promise<void> {
  let current: Promise<unknown> | undefined;
  const timer = setInterval(() => {
    current ??= Promise.resolve()
      .then(work)
      .catch((err) => context.log.warn({ err }, 'periodic work failed'))
      .finally(() => (current = undefined));
  }, everyMs);
  return async () => {
    clearInterval(timer);
    await current;
  };
}
