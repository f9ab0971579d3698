import { createWatchService } from '../watch';

function subscribeToModule() {
  const subscription = { remove: jest.fn() };
  const addListener = jest.fn().mockReturnValue(subscription);
  const listener = jest.fn();
  const watch = createWatchService({ sendSnapshot: jest.fn(), addListener });
  return { addListener, listener, subscription, unsubscribe: watch.onMessage(listener) };
}

test('a listener receives the JSON of a native event', () => {
  const { addListener, listener } = subscribeToModule();
  const [, emitEvent] = addListener.mock.lastCall;

  emitEvent({ json: '{"version":1}' });

  expect(listener).toHaveBeenCalledWith('{"version":1}');
});

test('unsubscribing removes the native subscription', () => {
  const { subscription, unsubscribe } = subscribeToModule();

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
