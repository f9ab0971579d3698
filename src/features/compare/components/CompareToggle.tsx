import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';

export interface CompareToggleProps {
  isComparing: boolean;
  onToggleCompare: () => void;
}

/** The Compare button in the footer of Workout detail. */
export function CompareToggle({ isComparing, onToggleCompare }: CompareToggleProps): ReactElement {
  return (
    <Button
      label="Compare"
      aria-label={isComparing ? 'Compare, on' : 'Compare'}
      icon="git-compare-outline"
      variant={isComparing ? 'accent' : 'secondary'}
      onPress={onToggleCompare}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
