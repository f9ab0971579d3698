import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '../theme';

type GradientHue = 'accent' | 'streak';

interface ScreenProps {
  /** The hue of a gradient behind the top of the screen. */
  glow?: GradientHue;
  children: ReactNode;
}

/** The root of every screen. It applies the safe-area insets, but no margin. */
export function Screen({ glow, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, padding]}>
      {glow && <TopGradient hue={glow} />}
      {children}
    </View>
  );
}

function TopGradient({ hue }: { hue: GradientHue }): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.gradient}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors[hue]} stopOpacity={0.32} />
            <Stop offset="0.6" stopColor={colors[hue]} stopOpacity={0.09} />
            <Stop offset="1" stopColor={colors[hue]} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 420, pointerEvents: 'none' },
});
