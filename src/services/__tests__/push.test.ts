import { FakeAppStateService } from '../../../dev/fakes/FakeAppStateService';
import { FakeNetworkService } from '../../../dev/fakes/FakeNetworkService';
import { createPushService } from '../push';

interface SocketStub {
  url: string;
  send: jest.Mock;
  close: jest.Mock;
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
}

let sockets: SocketStub[];

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  sockets = [];
  const WebSocket = jest.fn((url: string) => {
    const socket = { url, send: jest.fn(), close: jest.fn() };
    sockets.push(socket);
    return socket;
  });
  Object.assign(globalThis, { WebSocket });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function registerDevice() {
  const appState = new FakeAppStateService();
  const network = new FakeNetworkService();
  const push = createPushService({ apiUrl: 'https://api.knurl.test', appState, network });
  const onUnauthorized = jest.fn();
  const endRegistration = push.register('token-1', onUnauthorized);
  return { push, appState, network, onUnauthorized, endRegistration };
}

function closeLatestSocket(code = 1006): void {
  sockets.at(-1)?.onclose?.({ code });
}

function measureReconnectDelay(): number {
  const closeTime = jest.now();
  closeLatestSocket();
  jest.advanceTimersToNextTimer();
  return jest.now() - closeTime;
}

test('sends the token in the first message and not in the URL', () => {
  registerDevice();

  sockets[0]?.onopen?.();

  expect(sockets[0]?.url).toBe('wss://api.knurl.test/events');
  expect(sockets[0]?.send.mock.calls).toEqual([['{"accessToken":"token-1"}']]);
});

test('passes a parsed message to the listener', () => {
  const listener = jest.fn();
  registerDevice().push.onMessage(listener);

  sockets[0]?.onmessage?.({ data: '{"type":"records_changed","cursor":7}' });

  expect(listener.mock.calls).toEqual([[{ type: 'records_changed', cursor: 7 }]]);
});

test('doubles the reconnect delay up to 60 s', () => {
  registerDevice();

  const delays = Array.from({ length: 8 }, measureReconnectDelay);

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
});

test('resets the reconnect delay after a message', () => {
  registerDevice();
  measureReconnectDelay();

  sockets[1]?.onmessage?.({ data: '{"type":"ready"}' });

  expect(measureReconnectDelay()).toBe(1000);
});

test('replaces the connection on foreground', () => {
  const { appState } = registerDevice();

  appState.enterForeground();
  sockets[0]?.onclose?.({ code: 1000 });
  jest.runAllTimers();

  expect(sockets.map(({ close }) => close.mock.calls.length)).toEqual([1, 0]);
});

test('reconnects without the delay when the network returns', () => {
  const { network } = registerDevice();
  network.setOnline(false);
  closeLatestSocket();

  network.setOnline(true);

  expect(sockets).toHaveLength(2);
  expect(jest.getTimerCount()).toBe(0);
});

test('reports close code 4401 instead of reconnecting', () => {
  const { onUnauthorized } = registerDevice();

  closeLatestSocket(4401);
  jest.runAllTimers();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test('opens no connection after the registration ends', () => {
  const { appState, endRegistration } = registerDevice();
  closeLatestSocket();

  endRegistration();
  appState.enterForeground();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
