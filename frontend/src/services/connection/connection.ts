import type { Acknowledgement, ClientEvents } from '@nightlife/contract/events';
import { MINUTE_MS } from '@nightlife/contract/limits';
import NetInfo from '@react-native-community/netinfo';
import type { Socket } from 'socket.io-client';
import { useConnection, type ConnectionStatus } from '../../store/slices/connection';
import { onServerContact } from '../api/http';
import { request } from '../api/request';
import { isAppInFront, onAppActive } from '../app-state';
import { backoffDelay } from '../backoff';
import { markBanned, type Account } from '../session/account';
import { signOut } from '../session/session';
import { accessTokenOf, replaceAccessToken } from '../session/tokens';
import { catchUp, deliverLiveEvent, onLiveEvent } from './live-events';

const ACKNOWLEDGE_TIMEOUT_MS = 5000;
/** Enough to replace a spent token on the way, and few enough to never become a tight loop. */
const UNTIMED_RETRIES_PER_MINUTE = 3;

type WatchName = Extract<keyof ClientEvents, `${string}.watch`>;

/** What every socket subscribes to before it counts as live. */
const watches = new Map<WatchName, ClientEvents[WatchName]>([
  ['screens.watch', { venueIds: [], postIds: [], partyIds: [], countedPostIds: [] }],
]);

function status(): ConnectionStatus {
  return useConnection.getState().status;
}

function setStatus(next: ConnectionStatus): void {
  if (next !== status()) useConnection.setState({ status: next });
}

/** The one owner of the socket, and the one judge of whether the server is within reach. */
class Connection {
  private socket: Socket | null = null;
  /** The access token that the server holds for the socket. */
  private token = '';
  private failures = 0;
  private untimedRetries: number[] = [];
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  /** Identifies the attempt under way, so that an abandoned one can tell. */
  private attempt: object | null = null;
  private stopListening: (() => void)[] = [];

  constructor(private readonly account: Account) {}

  start(): void {
    void this.connect();
    this.stopListening = [
      onAppActive(() => this.check()),
      onLiveEvent('token.expiring', () => this.renewToken()),
      onServerContact((reached) => this.noteContact(reached)),
      NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === false) this.goOffline();
        else this.check();
      }),
    ];
  }

  stop(): void {
    this.stopListening.forEach((stop) => stop());
    this.hangUp();
    setStatus('connecting');
  }

  /** Makes a socket that claims to be open prove it, or ends the wait for the next attempt. */
  check(): void {
    if (status() === 'live') void this.emit('screens.watch', watches.get('screens.watch'));
    else if (!this.attempt) void this.connect();
  }

  /** Resolves to whether the server answered. A socket that stays silent is replaced. */
  async emit(name: keyof ClientEvents, payload: unknown): Promise<boolean> {
    const { socket } = this;
    if (!socket?.connected) return false;
    try {
      const answer: Acknowledgement = await socket
        .timeout(ACKNOWLEDGE_TIMEOUT_MS)
        .emitWithAck(name, payload);
      if (answer.ok) return true;
      console.warn(`${name} was refused: ${answer.message}`);
    } catch {
      // Silence is dealt with as a refusal is: a new socket subscribes from the start.
    }
    if (socket === this.socket) this.retryLater();
    return false;
  }

  emitUnanswered(name: keyof ClientEvents, payload: unknown): void {
    if (this.socket?.connected) this.socket.emit(name, payload);
  }

  private async connect(): Promise<void> {
    this.hangUp();
    const attempt = (this.attempt = {});
    try {
      if (status() === 'offline') await request('GET /health');
      // Its library is fetched only now, so that the first screen does not wait for it.
      const { openSocket } = await import('./open-socket');
      const token = await accessTokenOf(this.account);
      if (attempt !== this.attempt) return;
      this.token = token;
      this.listenTo(openSocket(token), attempt);
    } catch {
      await this.explainFailure(attempt);
    }
  }

  private listenTo(socket: Socket, attempt: object): void {
    this.socket = socket;
    socket.onAny(deliverLiveEvent);
    socket.on('connect', () => void this.subscribe(attempt));
    socket.on('connect_error', () => void this.explainFailure(attempt));
    socket.on('disconnect', () => this.retryLater());
  }

  /** Android stops timers in the background, so the server says when, and no timer has to. */
  private async renewToken(): Promise<void> {
    const token = await replaceAccessToken(this.account, this.token);
    if (await this.emit('token.renew', { token })) this.token = token;
  }

  private async subscribe(attempt: object): Promise<void> {
    await Promise.all([...watches].map(([name, payload]) => this.emit(name, payload)));
    if (attempt !== this.attempt) return;
    this.failures = 0;
    setStatus('live');
    catchUp();
  }

  /** An ordinary request finds out why: a spent token, a ban, or a server that is out of reach. */
  private async explainFailure(attempt: object): Promise<void> {
    if (attempt !== this.attempt) return;
    const [outcome] = await Promise.allSettled([request('GET /me')]);
    if (attempt !== this.attempt) return;
    // Some networks block sockets alone. There, each attempt brings the screens up to date.
    if (outcome.status === 'fulfilled') catchUp();
    this.retryLater();
  }

  private noteContact(reached: boolean): void {
    if (status() === 'live') {
      if (!reached) this.check();
    } else if (!reached) {
      setStatus('offline');
    } else if (status() === 'offline') {
      setStatus('connecting');
      this.check();
    }
  }

  private goOffline(): void {
    setStatus('offline');
    this.retryLater();
  }

  private retryLater(): void {
    this.hangUp();
    if (status() === 'live') setStatus('connecting');
    this.retryTimer = setTimeout(() => void this.connect(), backoffDelay(this.failures++));
    if (!isAppInFront() && status() !== 'offline') this.retryWithoutTimer();
  }

  /** On Android, the timer would not fire before the app is back in front. */
  private retryWithoutTimer(): void {
    const recent = this.untimedRetries.filter((time) => Date.now() - time < MINUTE_MS);
    if (recent.length >= UNTIMED_RETRIES_PER_MINUTE) return;
    this.untimedRetries = [...recent, Date.now()];
    void this.connect();
  }

  private hangUp(): void {
    clearTimeout(this.retryTimer);
    this.socket?.offAny().off().disconnect();
    this.socket = null;
    this.attempt = null;
  }
}

let connection: Connection | null = null;

/** Returns the function that stops it. */
export function startConnection(account: Account): () => void {
  const started = new Connection(account);
  connection = started;
  started.start();
  return () => {
    started.stop();
    if (connection === started) connection = null;
  };
}

export function reconnectNow(): void {
  connection?.check();
}

/** Resolves to whether the server acknowledged it. Nothing is kept for later. */
export async function emitLive<Name extends keyof ClientEvents>(
  name: Name,
  payload: ClientEvents[Name],
): Promise<boolean> {
  return (await connection?.emit(name, payload)) ?? false;
}

/** Subscribes now if there is a socket, and again on every socket to come. */
export function keepWatching<Name extends WatchName>(
  name: Name,
  payload: ClientEvents[Name],
): Promise<boolean> {
  watches.set(name, payload);
  return emitLive(name, payload);
}

/** For a watch that changes often. An acknowledgement would double what it costs the server. */
export function keepWatchingUnanswered<Name extends WatchName>(
  name: Name,
  payload: ClientEvents[Name],
): void {
  watches.set(name, payload);
  connection?.emitUnanswered(name, payload);
}

export function wireConnection(): void {
  // NetInfo would otherwise poll a third party. Our own server's answers say more anyway.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onLiveEvent('account.closed', ({ reason }) => (reason === 'banned' ? markBanned() : signOut()));
}
