import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../dev/fakes/fakeServices';
import type { SyncRecord } from '../api/generated';
import type { SessionPlan } from '../features/sessions/draft/sessionPlan';
import { startActiveSession } from '../features/sessions/sessionThunks';
import { openTestStore } from './openTestStore';
import { renderScreen } from './renderScreen';
import { buildSessionPlan } from './sessionPlans';

interface LoggerOptions {
  plan?: SessionPlan;
  records?: SyncRecord[];
  services?: FakeServices;
}

/** Stores an active session, and launches the app with the logger open. */
export async function renderLogger({
  plan = buildSessionPlan(),
  records,
  services = createFakeServices(),
}: LoggerOptions = {}): ReturnType<typeof renderScreen> {
  const store = await openTestStore(services);
  await store.dispatch(startActiveSession(plan));
  return renderScreen('SessionLogger', undefined, { services, records });
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  // The handler's promise is not awaited, because it can be waiting for a dialog.
  await act(async () => {
    fireEvent.press(screen.getByRole(role, { name }));
  });
}

/** `setLabel` is an exercise name and a set name, such as "Bench Press set 1". */
export function toggleSet(setLabel: string): Promise<void> {
  return pressControl(`${setLabel} done`, 'checkbox');
}

/** Replaces the text of a field without a blur event, as with the keyboard still open. */
export async function enterText(label: string, text: string): Promise<void> {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}
