import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import type { SnapshotUser } from '../../src/features/watch/protocol';
import { colors, radii, spacing } from '../../src/theme';
import { FakeWatchNotice } from './FakeWatchNotice';

interface FakeWatchGlanceProps {
  user: SnapshotUser | null;
}

export function FakeWatchGlance({ user }: FakeWatchGlanceProps): ReactElement {
  if (user === null) {
    return <FakeWatchNotice title="Sign in on iPhone" message="Open Knurl on your iPhone." />;
  }
  if (user.lastSession === null) {
    return <FakeWatchNotice title="No workouts yet" message="Start one on your iPhone." />;
  }
  const { dateText, title, exercises } = user.lastSession;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.header}>
        <AppText variant="captionStrong" tone="accent">
          {dateText}
        </AppText>
        <AppText variant="heading">{title}</AppText>
      </View>
      {exercises.map(({ name, setsText }, index) => (
        <View key={index} style={styles.exercise}>
          <AppText variant="labelStrong">{name}</AppText>
          <AppText variant="caption" tone="secondary">
            {setsText}
          </AppText>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  header: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  exercise: { padding: spacing.sm, borderRadius: radii.thumbnail, backgroundColor: colors.control },
});
