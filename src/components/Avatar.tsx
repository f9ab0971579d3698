import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';
import { AppText } from './AppText';

const HUES = ['accent', 'streak', 'gain', 'volume'] as const;

interface AvatarProps {
  /** The display name, which determines the initials and the hue. */
  name: string;
  /** The initials remain visible while this image loads, and if it fails. */
  source?: ImageSource | null;
  size?: number;
}

export function Avatar({ name, source, size = 40 }: AvatarProps): ReactElement {
  const hue = selectHue(name);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors[`${hue}Muted`] }]}
    >
      <AppText
        variant="heading"
        tone={hue}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.54 }}
      >
        {getInitials(name)}
      </AppText>
      {source && (
        <Image source={source} alt="" contentFit="cover" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

function getInitials(name: string): string {
  // Array.from splits by code point, which keeps surrogate pairs intact.
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return `${first}${others.pop() ?? ''}`.toUpperCase();
}

function selectHue(name: string): (typeof HUES)[number] {
  const hash = Array.from(name).reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 9973,
    0,
  );
  return HUES[hash % HUES.length] ?? 'accent';
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
