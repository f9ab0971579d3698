import { createContext, useContext, type ReactNode } from 'react';

import type { LabeledAction } from '../labeledAction';

export interface ToastOptions {
  message: string;
  tone?: 'info' | 'success' | 'error';
  action?: LabeledAction;
}

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface MenuAction extends LabeledAction {
  isDestructive?: boolean;
  /** Marks the current choice in a menu that selects one value. */
  isSelected?: boolean;
}

export interface ActionMenuOptions {
  title?: string;
  message?: string;
  actions: readonly MenuAction[];
}

export interface OverlayController {
  showToast: (options: ToastOptions) => void;
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
  showActionMenu: (options: ActionMenuOptions) => void;
  /** Pushes `layerId` onto the stack of modal layers, and returns a function that removes it. */
  registerLayer: (layerId: string) => () => void;
}

export const OverlayContext = createContext<OverlayController | null>(null);

/** The visible toast, and the id of the modal layer that must render it to keep it uncovered. */
export const ToastOutletContext = createContext<{ toast: ReactNode; topLayerId?: string }>({
  toast: null,
});

export function useOverlayController(): OverlayController {
  const controller = useContext(OverlayContext);
  if (!controller) {
    throw new Error('useOverlayController requires an OverlayProvider ancestor');
  }
  return controller;
}
