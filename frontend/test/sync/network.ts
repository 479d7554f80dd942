import { isRead } from '@nightlife/contract/rules/near-form';
import type { Socket } from 'socket.io-client';

/** What stands between the app and the real server, and the ways in which it fails. */
export const network = {
  /** Given the server, so that the app follows it to a new port after a restart. */
  server: { url: '' },
  isDown: false,
  blocksSockets: false,
  /** The next request of this kind reaches the server, and its reply is lost. */
  losesNext: null as 'read' | 'write' | null,
  /** Replies wait this long, so that live events overtake them. */
  replyDelayMs: 0,
  socket: undefined as Socket | undefined,
  /** Every request that the app has made, such as `GET /me`. */
  requests: [] as string[],
  requestsInFlight: 0,
  /** The names of the live events that the app has received, and of those that it has sent. */
  received: [] as string[],
  sent: [] as string[],

  dropSocket() {
    if (this.socket?.connected) this.socket.io.engine.close();
  },

  heal() {
    Object.assign(this, { isDown: false, blocksSockets: false, losesNext: null, replyDelayMs: 0 });
  },
};

const failure = () => Object.assign(new Error('Network Error'), { isAxiosError: true });

export function throughNetwork<Config extends { method?: string; url?: string }, Reply>(
  send: (config: Config) => Promise<Reply>,
) {
  return async (config: Config) => {
    const [method, url] = [config.method!.toUpperCase(), config.url!];
    network.requests.push(`${method} ${url}`);
    if (network.isDown) throw failure();
    const isLost = network.losesNext === (isRead(method, url) ? 'read' : 'write');
    if (isLost) network.losesNext = null;

    network.requestsInFlight++;
    const reply = await send(config).finally(() => network.requestsInFlight--);
    await new Promise((resolve) => setTimeout(resolve, network.replyDelayMs));
    if (isLost || network.isDown) throw failure();
    return reply;
  };
}
