import { EventEmitter } from 'node:events';

interface SocketHost {
  admit: (socket: FakeSocket) => boolean;
  hear: (name: string, payload: unknown) => Promise<unknown>;
}

/** The part of a Socket.IO client that the app uses. */
export class FakeSocket {
  connected = false;
  private readonly events = new EventEmitter();
  private isAbandoned = false;

  constructor(
    readonly token: string,
    private readonly host: SocketHost,
  ) {
    void Promise.resolve().then(() => {
      if (this.isAbandoned) return;
      this.connected = host.admit(this);
      this.events.emit(this.connected ? 'connect' : 'connect_error');
    });
  }

  on(name: string, listener: (...args: any[]) => void) {
    this.events.on(name, listener);
    return this;
  }

  onAny(listener: (...args: any[]) => void) {
    return this.on('*', listener);
  }

  off() {
    this.events.removeAllListeners();
    return this;
  }

  offAny() {
    this.events.removeAllListeners('*');
    return this;
  }

  emit(name: string, payload: unknown) {
    this.host.hear(name, payload).catch(() => {});
  }

  timeout() {
    return { emitWithAck: this.host.hear };
  }

  receive(name: string, payload: unknown) {
    if (this.connected) this.events.emit('*', name, payload);
  }

  disconnect() {
    const wasConnected = this.connected;
    this.connected = false;
    this.isAbandoned = true;
    if (wasConnected) this.events.emit('disconnect');
    return this;
  }
}
