import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CorruptDataState } from '../../../components/CorruptDataState';
import { KnurlMark } from '../../../components/KnurlMark';
import { RequestErrorState } from '../../../components/RequestErrorState';
import { Screen } from '../../../components/Screen';

export function LaunchScreen(): ReactElement {
  return (
    <View role="progressbar" aria-label="Opening Knurl" style={styles.container}>
      <KnurlMark size={96} />
    </View>
  );
}

interface LaunchErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function LaunchErrorScreen({ error, onRetry }: LaunchErrorScreenProps): ReactElement {
  return (
    <Screen>
      <RequestErrorState title="Couldn’t open Knurl" error={error} onRetry={onRetry} />
    </Screen>
  );
}

export function LaunchCorruptDataScreen(
  props: ComponentProps<typeof CorruptDataState>,
): ReactElement {
  return (
    <Screen>
      <CorruptDataState {...props} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
