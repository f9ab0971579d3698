import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface CorruptDataStateProps {
  onQuarantine: () => void;
  onRetry: () => void;
}

/** The error state for a `CorruptValueError`. */
export function CorruptDataState({ onQuarantine, onRetry }: CorruptDataStateProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        illustration="error"
        title="Some data on this phone is damaged"
        message="Knurl can set it aside and download your account’s copy. Nothing is deleted, but a damaged change that never synced won’t be shown."
        action={{ label: 'Set aside and continue', onPress: onQuarantine }}
      >
        <Button label="Retry" variant="plain" size="medium" icon="refresh" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
