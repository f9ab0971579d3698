import { type ReactElement, useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { AchievementBadge } from '../../../components/AchievementBadge';
import { colors, spacing } from '../../../theme';

const RISING_LINE = 'M0 300L50 280L95 288L150 226L195 238L250 160L290 172L345 92L390 70';

/** A rising graph with the badges that a lifter earns along it. */
export function SignInArtwork(): ReactElement {
  const gradientId = useId();
  const badgeSize = useWindowDimensions().height / 11;
  return (
    <View aria-hidden style={styles.artwork}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 390 400" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.accent} stopOpacity={0.4} />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={`${RISING_LINE}V400H0Z`} fill={`url(#${gradientId})`} />
          <Path
            d={RISING_LINE}
            fill="none"
            stroke={colors.accent}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <View style={styles.streakBadge}>
        <AchievementBadge kind="streak" text="12" size={badgeSize} entranceDelayMs={100} />
      </View>
      <View style={styles.gainBadge}>
        <AchievementBadge kind="gain" text="+2" size={badgeSize} entranceDelayMs={220} />
      </View>
      <View style={styles.personalBestBadge}>
        <AchievementBadge kind="personal_best" size={badgeSize * 1.7} entranceDelayMs={340} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { flex: 1, minHeight: 180, marginHorizontal: -spacing.screen },
  streakBadge: { position: 'absolute', left: '7%', bottom: '33%' },
  gainBadge: { position: 'absolute', left: '30%', bottom: '47%' },
  personalBestBadge: { position: 'absolute', left: '52%', bottom: '60%' },
});
