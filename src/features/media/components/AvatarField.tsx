import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { colors, radii, sizes, spacing } from '../../../theme';
import { type PhotoValueProps, usePhotoMenu } from '../hooks/usePhotoMenu';
import { UserAvatar } from './UserAvatar';

const AVATAR_SIZE = 80;
const AVATAR_IMAGE_OPTIONS = { isSquare: true, maxSidePixels: 512 };

interface AvatarFieldProps extends PhotoValueProps {
  displayName: string;
}

export function AvatarField({ mediaId, onChange, displayName }: AvatarFieldProps): ReactElement {
  const { label, openPicker, isPicking } = usePhotoMenu(
    { mediaId, onChange },
    AVATAR_IMAGE_OPTIONS,
  );
  return (
    <AppPressable aria-label={label} aria-busy={isPicking} onPress={openPicker} style={styles.row}>
      <View>
        <UserAvatar
          user={{ displayName, avatarMediaId: mediaId, avatarUrl: null }}
          size={AVATAR_SIZE}
        />
        {mediaId === null && displayName.trim() === '' && (
          <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
            <Icon name="person" tone="accent" size={AVATAR_SIZE / 2} />
          </View>
        )}
        <View style={styles.badge}>
          {isPicking ? (
            <ActivityIndicator color={colors.textInverse} />
          ) : (
            <Icon name="camera" tone="inverse" size={sizes.iconSmall - 2} />
          )}
        </View>
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="label" tone="secondary">
          Optional. Everyone on Knurl can see it.
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    width: spacing.xxl,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  text: { flex: 1 },
});
