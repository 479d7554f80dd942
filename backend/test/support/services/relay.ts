import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';
import { freePort } from './program';

/** Stands before a service that other tests share, so that one test can be cut off from it. */
export async function startRelay(serviceUrl: string) {
  const url = new URL(serviceUrl);
  const servicePort = Number(url.port);
  const sockets = new Set<Socket>();
  let refusedCount = 0;
  let isCut = false;

  const server = createServer((near) => {
    if (isCut) {
      refusedCount++;
      return void near.resetAndDestroy();
    }
    const far = connect(servicePort, '127.0.0.1');
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const) {
      sockets.add(from);
      from.on('error', () => {}).on('close', () => to.destroy());
      from.pipe(to);
    }
  });
  url.port = `${await freePort()}`;
  await once(server.listen(Number(url.port), '127.0.0.1'), 'listening');

  const cut = () => {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  };
  /** Connections stay open and carry nothing, as when a cable is pulled. */
  const stall = () => {
    isCut = true;
    for (const socket of sockets) socket.unpipe();
  };
  onTestFinished(() => {
    cut();
    server.close();
  });
  return {
    url: url.href,
    cut,
    stall,
    mend: () => void (isCut = false),
    refusedCount: () => refusedCount,
  };
}
