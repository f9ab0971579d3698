import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { formatInviteCode } from '../../inviteCode';

interface InviteCodeTextProps {
  code: string;
  variant: 'title' | 'largeTitle';
}

/** A selectable invite code that screen readers spell out. */
export function InviteCodeText({ code, variant }: InviteCodeTextProps): ReactElement {
  return (
    <AppText selectable variant={variant} aria-label={[...code].join(' ')} style={styles.code}>
      {formatInviteCode(code)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 1.5 },
});
