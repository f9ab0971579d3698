import { act, renderHook } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { ServicesContext } from '../ServicesContext';
import { useToday } from '../useToday';

/** Renders the hook on 8 January 2027 at 18:00. */
function renderToday() {
  let currentTime = new Date(2027, 0, 8, 18);
  const services = { ...createFakeServices(), getCurrentTime: () => currentTime };
  const { result } = renderHook(useToday, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  function enterForeground(time: Date) {
    currentTime = time;
    act(() => services.appState.enterForeground());
  }
  return { result, enterForeground };
}

test('the day changes when the app returns to the foreground after midnight', () => {
  const { result, enterForeground } = renderToday();

  enterForeground(new Date(2027, 0, 9, 7));

  expect(result.current).toEqual(new Date(2027, 0, 9));
});

test('the reference is stable within one day', () => {
  const { result, enterForeground } = renderToday();
  const initialDay = result.current;

  enterForeground(new Date(2027, 0, 8, 23));

  expect(result.current).toBe(initialDay);
});
