import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NetworkError } from '../../../api/ApiError';
import { getErrorMessage } from '../../../api/errorMessages';
import { ErrorState } from '../../../components/ErrorState';
import { KnurlMark } from '../../../components/KnurlMark';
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
      <ErrorState
        illustration={error instanceof NetworkError ? 'offline' : 'error'}
        message={getErrorMessage(error)}
        onRetry={onRetry}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
