import type { PushMessage, SocketAuthentication } from '../api/generated';
import type { AppServices } from './AppServices';

const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 60_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

type PushListener = (message: PushMessage) => void;

export interface PushService {
  /**
   * Receives the messages of the user of `accessToken`. Calls `onUnauthorized` if the server
   * rejects or revokes the token. Returns a function that ends the registration.
   */
  register(accessToken: string, onUnauthorized: () => void): () => void;
  /** Each connection starts with a `ready` message. Returns an unsubscribe function. */
  onMessage(listener: PushListener): () => void;
}

/** Receives messages on the server's WebSocket. */
export function createPushService({
  apiUrl,
  appState,
  network,
}: Pick<AppServices, 'apiUrl' | 'appState' | 'network'>): PushService {
  const listeners = new Set<PushListener>();

  return {
    register(accessToken, onUnauthorized) {
      const socket = new ReconnectingSocket({
        url: `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/events`,
        accessToken,
        onMessage: (message) => listeners.forEach((listener) => listener(message)),
        onUnauthorized,
      });
      socket.openConnection();

      // A connection that was suspended or lost its network may never report that it is closed.
      const removeForegroundListener = appState.onForeground(() => socket.openConnection());
      let wasOnline = true;
      const removeNetworkListener = network.onConnectivityChange((isOnline) => {
        if (isOnline && !wasOnline) {
          socket.openConnection();
        }
        wasOnline = isOnline;
      });

      return () => {
        removeForegroundListener();
        removeNetworkListener();
        socket.closeConnection();
      };
    },

    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

interface SocketOptions {
  url: string;
  accessToken: string;
  onMessage: PushListener;
  onUnauthorized: () => void;
}

class ReconnectingSocket {
  private readonly options: SocketOptions;
  private socket: WebSocket | null = null;
  private failureCount = 0;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: SocketOptions) {
    this.options = options;
  }

  /** Replaces the current connection. */
  openConnection(): void {
    this.closeConnection();
    const authentication: SocketAuthentication = { accessToken: this.options.accessToken };
    const socket = new WebSocket(this.options.url);
    socket.onopen = () => socket.send(JSON.stringify(authentication));
    socket.onmessage = ({ data }) => {
      this.failureCount = 0;
      this.options.onMessage(JSON.parse(data));
    };
    socket.onclose = ({ code }) => this.handleClose(code);
    this.socket = socket;
  }

  closeConnection(): void {
    clearTimeout(this.reconnectTimer);
    if (this.socket === null) {
      return;
    }
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private handleClose(code: number | undefined): void {
    this.socket = null;
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      this.options.onUnauthorized();
      return;
    }
    const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** this.failureCount, MAX_BACKOFF_MS);
    // Jitter spreads the reconnections of all devices after a server restart.
    const delayMs = backoffMs * (1 - Math.random() / 2);
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(() => this.openConnection(), delayMs);
  }
}
