import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BlockedUser, UserSummary } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { sizes, spacing } from '../../../theme';
import { UserAvatar } from '../../media/components/UserAvatar';

interface UserIdentityProps {
  user: BlockedUser & Partial<UserSummary>;
}

/** The avatar, name, handle and gym in a list of users. It fills the free width of its row. */
export function UserIdentity({ user }: UserIdentityProps): ReactElement {
  const { displayName, handle, gym, isTrainer, avatarMediaId = null, avatarUrl = null } = user;
  return (
    <View style={styles.row}>
      <UserAvatar user={{ displayName, avatarMediaId, avatarUrl }} size={sizes.touchTarget} />
      <View style={styles.text}>
        <View style={styles.nameRow}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {displayName}
          </AppText>
          {isTrainer && <Icon name="ribbon" tone="accent" size={sizes.iconInline} />}
        </View>
        <AppText variant="label" tone="secondary" numberOfLines={1}>
          {[`@${handle}`, gym].filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
});
