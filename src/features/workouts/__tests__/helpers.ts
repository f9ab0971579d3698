import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../../../../dev/fakes/fakeServices';
import type { Workout } from '../../../api/generated';

/** Presses a control and flushes the asynchronous updates of its handler. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function typeText(label: string, text: string): Promise<void> {
  await act(async () => {
    fireEvent.changeText(screen.getByLabelText(label), text);
  });
}

export async function performAccessibilityAction(
  buttonName: string | RegExp,
  actionName: string,
): Promise<void> {
  const button = screen.getByRole('button', { name: buttonName });
  await act(async () => {
    fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName } });
  });
}

export function listPushedWorkouts(services: FakeServices): Workout[] {
  return services.api
    .listRequests('post', '/sync')
    .flatMap(({ body }) => body.mutations)
    .flatMap(({ record }) => (record.kind === 'workout' ? [record.data] : []));
}

export async function waitForPushedWorkout(services: FakeServices): Promise<Workout | undefined> {
  await waitFor(() => expect(listPushedWorkouts(services)).not.toEqual([]));
  return listPushedWorkouts(services)[0];
}
