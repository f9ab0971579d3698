import { act, fireEvent, renderHook, screen, within } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, Text } from 'react-native';

import { BottomSheet } from '../BottomSheet';
import { OverlayProvider, useActionMenu, useConfirmation, useToast } from '../OverlayProvider';

const CONFIRMATION = {
  title: 'Delete Leg Day?',
  message: 'This is permanent.',
  confirmLabel: 'Delete',
};
const SYSTEM_DISMISS_EVENT = Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose';

function ProviderWithSheet({ children }: PropsWithChildren): ReactElement {
  return (
    <OverlayProvider>
      {children}
      <BottomSheet title="Edit set" onClose={jest.fn()}>
        <Text>Sheet content</Text>
      </BottomSheet>
    </OverlayProvider>
  );
}

function renderOverlays(wrapper = OverlayProvider) {
  return renderHook(
    () => ({
      showToast: useToast(),
      requestConfirmation: useConfirmation(),
      showActionMenu: useActionMenu(),
    }),
    { wrapper },
  ).result.current;
}

/** Wraps the request in `act` and returns its promise. */
function openConfirmation(overlays: ReturnType<typeof renderOverlays>): Promise<boolean> {
  return new Promise((resolve) => {
    act(() => resolve(overlays.requestConfirmation(CONFIRMATION)));
  });
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('requestConfirmation', () => {
  it('resolves to true when confirmed', async () => {
    const result = openConfirmation(renderOverlays());

    pressButton('Delete');

    await expect(result).resolves.toBe(true);
  });

  it('resolves to false when cancelled', async () => {
    const result = openConfirmation(renderOverlays());

    pressButton('Cancel');

    await expect(result).resolves.toBe(false);
  });

  it('resolves to false on the system dismiss event', async () => {
    const result = openConfirmation(renderOverlays());

    fireEvent(screen.getByLabelText('Delete Leg Day?'), SYSTEM_DISMISS_EVENT);

    await expect(result).resolves.toBe(false);
  });

  it('resolves to false when another request replaces it', async () => {
    const overlays = renderOverlays();
    const firstResult = openConfirmation(overlays);

    void openConfirmation(overlays);

    await expect(firstResult).resolves.toBe(false);
  });

  it('hides an open sheet from screen readers', () => {
    void openConfirmation(renderOverlays(ProviderWithSheet));

    expect(screen.queryByText('Sheet content')).not.toBeOnTheScreen();
  });

  it('returns to an open sheet when cancelled', () => {
    void openConfirmation(renderOverlays(ProviderWithSheet));

    pressButton('Cancel');

    expect(screen.getByText('Sheet content')).toBeOnTheScreen();
  });
});

describe('showActionMenu', () => {
  it('closes the menu when an action is selected', () => {
    const { showActionMenu } = renderOverlays();
    act(() => showActionMenu({ actions: [{ label: 'Duplicate', onPress: jest.fn() }] }));

    pressButton('Duplicate');

    expect(screen.queryByText('Duplicate')).not.toBeOnTheScreen();
  });

  it('lets an action open a dialog', () => {
    const { showActionMenu, requestConfirmation } = renderOverlays();
    const action = { label: 'Remove', onPress: () => void requestConfirmation(CONFIRMATION) };
    act(() => showActionMenu({ actions: [action] }));

    pressButton('Remove');

    expect(screen.getByText('Delete Leg Day?')).toBeOnTheScreen();
  });

  it('lets an action open another menu', () => {
    const { showActionMenu } = renderOverlays();
    const reasonMenu = { actions: [{ label: 'Spam', onPress: jest.fn() }] };
    act(() =>
      showActionMenu({ actions: [{ label: 'Report', onPress: () => showActionMenu(reasonMenu) }] }),
    );

    pressButton('Report');

    expect(screen.getByRole('button', { name: 'Spam' })).toBeOnTheScreen();
  });
});

describe('showToast', () => {
  it('removes the toast after 4 seconds', () => {
    const { showToast } = renderOverlays();
    act(() => showToast({ message: 'Saved' }));

    act(() => jest.advanceTimersByTime(4000));

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('restarts the timeout when a toast replaces another', () => {
    const { showToast } = renderOverlays();
    act(() => showToast({ message: 'Saved' }));
    act(() => jest.advanceTimersByTime(3000));

    act(() => showToast({ message: 'Shared' }));
    act(() => jest.advanceTimersByTime(3000));

    expect(screen.getByText('Shared')).toBeOnTheScreen();
  });

  it('calls the action when its button is pressed', () => {
    const { showToast } = renderOverlays();
    const onPress = jest.fn();
    act(() => showToast({ message: 'Set removed', action: { label: 'Undo', onPress } }));

    pressButton('Undo');

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('renders the toast in the layer of an open sheet', () => {
    const { showToast } = renderOverlays(ProviderWithSheet);

    act(() => showToast({ message: 'Saved' }));

    expect(within(screen.getByLabelText('Edit set')).getByText('Saved')).toBeOnTheScreen();
  });
});
