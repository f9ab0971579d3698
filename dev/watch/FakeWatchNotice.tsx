import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { spacing } from '../../src/theme';

interface FakeWatchNoticeProps {
  title: string;
  message: string;
}

export function FakeWatchNotice({ title, message }: FakeWatchNoticeProps): ReactElement {
  return (
    <View style={styles.notice}>
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      <AppText variant="label" tone="secondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flex: 1, justifyContent: 'center', gap: spacing.xs },
});
