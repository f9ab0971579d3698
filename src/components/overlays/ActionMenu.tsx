import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Icon } from '../Icon';
import { SettingsCard } from '../SettingsCard';
import type { ActionMenuOptions, MenuAction } from './OverlayContext';

interface ActionMenuProps extends ActionMenuOptions {
  onClose: () => void;
  /** Controls above the actions. Using them does not close the menu. */
  children?: ReactNode;
}

export function ActionMenu({
  title = 'Options',
  message,
  actions,
  onClose,
  children,
}: ActionMenuProps): ReactElement {
  return (
    <BottomSheet title={title} onClose={onClose}>
      {message ? <AppText tone="secondary">{message}</AppText> : null}
      {children}
      <SettingsCard>
        {actions.map((action) => (
          <ActionRow
            key={action.label}
            {...action}
            onPress={() => {
              // Closing first lets the action open another menu.
              onClose();
              action.onPress();
            }}
          />
        ))}
      </SettingsCard>
    </BottomSheet>
  );
}

function ActionRow({ label, icon, isDestructive, isSelected, onPress }: MenuAction): ReactElement {
  const tone = isDestructive ? 'destructive' : 'primary';
  return (
    <AppPressable
      aria-label={isSelected ? `${label}, selected` : label}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon name={icon} tone={tone} size={sizes.iconSmall} />}
      <AppText variant="bodyStrong" tone={tone} style={styles.label}>
        {label}
      </AppText>
      {isSelected && <Icon name="checkmark" size={sizes.iconSmall} />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flex: 1 },
});
