import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { getAccessibilityActionProps } from './accessibilityActions';
import { AppPressable } from './AppPressable';
import { Icon } from './Icon';
import type { LabeledAction } from './labeledAction';
import { useServices } from '../services/ServicesContext';
import { sizes } from '../theme';

/** Long enough that a scroll which starts on the handle does not start a drag. */
const DRAG_DELAY_MS = 120;

interface DragHandleProps {
  label: string;
  /** The alternatives to dragging, for screen readers. */
  actions: readonly LabeledAction[];
}

export function DragHandle({ label, actions }: DragHandleProps): ReactElement {
  const { haptics } = useServices();
  const startDrag = useReorderableDrag();
  return (
    <AppPressable
      aria-label={label}
      {...getAccessibilityActionProps(actions)}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={() => {
        haptics.playImpact();
        startDrag();
      }}
      style={styles.handle}
    >
      <Icon name="reorder-three" tone="secondary" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
