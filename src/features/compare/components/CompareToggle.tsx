import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useIsWindowNarrow } from '../../../components/useIsWindowNarrow';

/** Below this window width, the label would make the footer wrap. */
const COMPACT_WINDOW_WIDTH = 375;

export interface CompareToggleProps {
  isComparing: boolean;
  onToggleCompare: () => void;
}

/** The Compare button in the footer of Workout detail. */
export function CompareToggle({ isComparing, onToggleCompare }: CompareToggleProps): ReactElement {
  const isCompact = useIsWindowNarrow(COMPACT_WINDOW_WIDTH);
  const accessibleName = isComparing ? 'Compare, on' : 'Compare';
  const buttonProps = {
    icon: 'git-compare-outline',
    variant: isComparing ? 'accent' : 'secondary',
    onPress: onToggleCompare,
  } as const;

  if (isCompact) {
    return (
      <View style={styles.iconButton}>
        <IconButton {...buttonProps} label={accessibleName} />
      </View>
    );
  }
  return (
    <Button {...buttonProps} label="Compare" aria-label={accessibleName} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  iconButton: { justifyContent: 'center' },
});
