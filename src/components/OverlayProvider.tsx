import { useMemo, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ActionMenu } from './overlays/ActionMenu';
import { ConfirmationDialog } from './overlays/ConfirmationDialog';
import {
  OverlayContext,
  ToastOutletContext,
  useOverlayController,
  type ActionMenuOptions,
  type ConfirmationOptions,
  type OverlayController,
} from './overlays/OverlayContext';
import { Toast } from './overlays/Toast';
import { useToastState } from './overlays/useToastState';

/** Hosts toasts, dialogs and menus. It requires SafeAreaProvider and KeyboardProvider ancestors. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const [toastOptions, setToastOptions] = useToastState();
  const [menuOptions, setMenuOptions] = useState<ActionMenuOptions | null>(null);
  const [confirmationOptions, setConfirmationOptions] = useState<ConfirmationOptions | null>(null);
  const [layerIds, setLayerIds] = useState<string[]>([]);
  const resolveConfirmationRef = useRef<(isConfirmed: boolean) => void>(null);

  const controller = useMemo<OverlayController>(
    () => ({
      showToast: setToastOptions,
      showActionMenu: (options) => {
        Keyboard.dismiss();
        setMenuOptions(options);
      },
      requestConfirmation: (options) => {
        Keyboard.dismiss();
        // A replaced request resolves as cancelled, so that its caller does not wait forever.
        resolveConfirmationRef.current?.(false);
        setConfirmationOptions(options);
        return new Promise((resolve) => {
          resolveConfirmationRef.current = resolve;
        });
      },
      registerLayer: (layerId) => {
        setLayerIds((ids) => [...ids, layerId]);
        return () => setLayerIds((ids) => ids.filter((id) => id !== layerId));
      },
    }),
    [setToastOptions],
  );

  function resolveConfirmation(isConfirmed: boolean): void {
    setConfirmationOptions(null);
    resolveConfirmationRef.current?.(isConfirmed);
  }

  const topLayerId = layerIds.at(-1);
  const toast = toastOptions && (
    <Toast
      options={toastOptions}
      edge={topLayerId ? 'top' : 'bottom'}
      onDismiss={() => setToastOptions(null)}
    />
  );

  return (
    <OverlayContext value={controller}>
      <ToastOutletContext value={{ toast, topLayerId }}>
        {children}
        {menuOptions && <ActionMenu {...menuOptions} onClose={() => setMenuOptions(null)} />}
        {confirmationOptions && (
          <ConfirmationDialog {...confirmationOptions} onResolve={resolveConfirmation} />
        )}
        {topLayerId === undefined && toast}
      </ToastOutletContext>
    </OverlayContext>
  );
}

/** Returns `showToast`. A new toast replaces the visible one. */
export function useToast(): OverlayController['showToast'] {
  return useOverlayController().showToast;
}

/** Returns `requestConfirmation`, which resolves to false if the dialog is cancelled or dismissed. */
export function useConfirmation(): OverlayController['requestConfirmation'] {
  return useOverlayController().requestConfirmation;
}

/** Returns `showActionMenu`. The menu closes when an action is selected. */
export function useActionMenu(): OverlayController['showActionMenu'] {
  return useOverlayController().showActionMenu;
}
