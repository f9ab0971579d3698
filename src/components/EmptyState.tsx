import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import type { LabeledAction } from './labeledAction';

/** Below this window height, a smaller illustration and title leave room for the action. */
const COMPACT_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: LabeledAction;
  /** Further content below the action. */
  children?: ReactNode;
}

/** Centres itself in the free space of its parent. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View style={styles.container}>
      <Illustration name={illustration} width={isCompact ? 128 : 192} />
      <View style={styles.text}>
        <AppText role="heading" variant={isCompact ? 'heading' : 'title'} align="center">
          {title}
        </AppText>
        {message ? (
          <AppText tone="secondary" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} size={isCompact ? 'medium' : 'large'} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  text: { maxWidth: 300, gap: spacing.sm },
  action: { minWidth: 200, marginTop: spacing.xs },
});
