import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../../components/AppPressable';
import { Icon } from '../../../components/Icon';
import { colors, radii, sizes, spacing } from '../../../theme';

interface RemoveMediaButtonProps {
  label: string;
  onPress: () => void;
}

/** A button in the top right corner of its parent, legible on any image. */
export function RemoveMediaButton({ label, onPress }: RemoveMediaButtonProps): ReactElement {
  return (
    <AppPressable aria-label={label} onPress={() => onPress()} style={styles.target}>
      <View style={styles.surface}>
        <Icon name="close" size={sizes.iconSmall} />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: {
    width: spacing.xxl,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.backdrop,
  },
});
