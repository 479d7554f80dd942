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

  dropSocket() {
    if (this.socket?.connected) this.socket.io.engine.close();
  },

  heal() {
    Object.assign(this, { isDown: false, blocksSockets: false, losesNext: null, replyDelayMs: 0 });
  },
};

const failure = () => Object.assign(new Error('Network Error'), { isAxiosError: true });

export function throughNetwork<Config extends { method?: string }, Reply>(
  send: (config: Config) => Promise<Reply>,
) {
  return async (config: Config) => {
    if (network.isDown) throw failure();
    const isLost = network.losesNext === (config.method === 'get' ? 'read' : 'write');
    if (isLost) network.losesNext = null;

    const reply = await send(config);
    await new Promise((resolve) => setTimeout(resolve, network.replyDelayMs));
    if (isLost || network.isDown) throw failure();
    return reply;
  };
}
