import type { Acknowledgement } from '@nightlife/contract/events';
import { MINUTE_MS } from '@nightlife/contract/limits';
import type { Context } from '../context';
import { notFound, tooOften } from '../errors';
import { toApiError } from '../middleware/error-reply';
import { parseInput } from '../middleware/input';
import type { ClientEventHandler, LiveSocket } from './socket';

const EVENTS_PER_MINUTE = 600;

export function answerClientEvents(
  context: Context,
  socket: LiveSocket,
  handlers: ClientEventHandler[],
): void {
  let queue: Promise<unknown> = Promise.resolve();
  let minute = 0;
  let count = 0;

  async function answer(name: unknown, input: unknown): Promise<unknown> {
    const thisMinute = Math.floor(context.clock.now().getTime() / MINUTE_MS);
    count = thisMinute === minute ? count + 1 : 1;
    minute = thisMinute;
    if (count > EVENTS_PER_MINUTE) throw tooOften('Too many requests. Slow down.', MINUTE_MS);

    const handler = handlers.find((candidate) => candidate.name === name);
    if (!handler) throw notFound('There is no such event.');
    const payload = parseInput(handler.schema, input);
    const turn = queue.then(
      () =>
        socket.connected &&
        handler.handle({ context, viewer: socket.data.viewer, socket, payload }),
    );
    queue = turn.catch(() => {});
    return turn;
  }

  socket.onAny(async (name: unknown, ...args: unknown[]) => {
    const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
    const outcome = await answer(name, args[0]).then(
      (): Acknowledgement => ({ ok: true }),
      (error): Acknowledgement => ({ ok: false, ...toApiError(context, error).toJSON() }),
    );
    if (typeof acknowledge === 'function') acknowledge(outcome);
  });
}
