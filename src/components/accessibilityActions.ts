import type { AccessibilityProps } from 'react-native';

import type { LabeledAction } from './labeledAction';

/** Returns the props that offer `actions` to screen readers, as alternatives to a gesture. */
export function getAccessibilityActionProps(
  actions: readonly LabeledAction[],
): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}
