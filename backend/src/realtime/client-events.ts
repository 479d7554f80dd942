import type { Acknowledgement } from '@nightlife/contract/events';
import type { Context } from '../context';
import { notFound } from '../errors';
import { toApiError } from '../middleware/error-reply';
import { guardAgainstFlood } from '../middleware/flood-guard';
import { parseInput } from '../middleware/input';
import type { ClientEventHandler, LiveSocket } from './socket';

export function answerClientEvents(
  context: Context,
  socket: LiveSocket,
  handlers: ClientEventHandler[],
): void {
  let queue: Promise<unknown> = Promise.resolve();

  async function answer(name: unknown, input: unknown): Promise<unknown> {
    guardAgainstFlood(context, socket.data.viewer.id);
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
