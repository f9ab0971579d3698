import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

interface ScreenIntroductionProps {
  title: string;
  /** The text below the title. */
  children: ReactNode;
}

/** The large title and explanation at the top of a form. */
export function ScreenIntroduction({ title, children }: ScreenIntroductionProps): ReactElement {
  return (
    <View style={styles.introduction}>
      <AppText role="heading" variant="largeTitle">
        {title}
      </AppText>
      <AppText tone="secondary">{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
});
