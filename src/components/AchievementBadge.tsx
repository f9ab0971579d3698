import { useEffect, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import Svg, { G, Text as SvgText } from 'react-native-svg';

import { colors, motion, typography } from '../theme';
import { OutlinedShape, type Hue } from './illustrations/OutlinedShape';
import { createStarPath } from './illustrations/svgPaths';

interface BadgeDesign {
  name: string;
  defaultText: string;
  hue: Hue;
  outline: string;
  rotation: number;
  textOffsetY: number;
}

const KETTLEBELL =
  'M-18 45A35 32 0 1 1 18 45ZM-24 -2L-30 -30Q-33 -47 -16 -47H16Q33 -47 30 -30L24 -2H16L22 -30Q24 -40 15 -40H-15Q-24 -40 -22 -30L-16 -2Z';
const FLAME =
  'M-2 -48C14 -38 20 -26 19 -15Q25 -18 27 -25C48 6 36 45 0 45C-34 45 -46 14 -28 -12C-20 -24 -4 -30 -2 -48Z';

const DESIGNS = {
  personal_best: {
    name: 'Record',
    defaultText: 'PR',
    hue: 'accent',
    outline: createStarPath(2, 48, 48),
    rotation: -8,
    textOffsetY: 0,
  },
  streak: {
    name: 'Streak',
    defaultText: '',
    hue: 'streak',
    outline: FLAME,
    rotation: -5,
    textOffsetY: 14,
  },
  volume: {
    name: 'Volume',
    defaultText: 'VOL',
    hue: 'volume',
    outline: KETTLEBELL,
    rotation: 8,
    textOffsetY: 17,
  },
  gain: {
    name: 'Gain',
    defaultText: '+',
    hue: 'gain',
    outline: createStarPath(12, 45, 39),
    rotation: 8,
    textOffsetY: 0,
  },
  first_time: {
    name: 'First time',
    defaultText: '1st',
    hue: 'accent',
    outline: createStarPath(5, 48, 33),
    rotation: -8,
    textOffsetY: 1,
  },
} as const satisfies Record<string, BadgeDesign>;

const MAX_FONT_SIZE = 33;
/** The largest product of font size and character count that fits inside every outline. */
const TEXT_CAPACITY = 80;

interface AchievementBadgeProps {
  kind: keyof typeof DESIGNS;
  /** Up to four characters, such as "12" for a streak or "+2" for a gain. */
  text?: string;
  size?: number;
  /** If set, the badge enters with a spring after this delay, unless Reduce Motion is on. */
  entranceDelayMs?: number;
}

export function AchievementBadge({
  kind,
  text,
  size = 40,
  entranceDelayMs,
}: AchievementBadgeProps): ReactElement {
  const { name, defaultText, hue, outline, rotation, textOffsetY } = DESIGNS[kind];
  const badgeText = text ?? defaultText;
  const fontSize = Math.min(MAX_FONT_SIZE, TEXT_CAPACITY / badgeText.length);

  const progress = useSharedValue(entranceDelayMs === undefined ? 1 : 0);
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [{ scale: progress.get() }, { rotate: `${(progress.get() - 1) * 40}deg` }],
  }));
  useEffect(() => {
    if (entranceDelayMs !== undefined) {
      progress.set(withDelay(entranceDelayMs, withSpring(1, motion.badgeSpring)));
    }
  }, [entranceDelayMs, progress]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={text ? `${name} badge: ${text}` : `${name} badge`}
      style={[{ width: size, height: size }, entranceStyle]}
    >
      <Svg width={size} height={size} viewBox="-55 -55 110 110">
        <G transform={`rotate(${rotation})`}>
          <OutlinedShape shape={{ outline }} hue={hue} />
          <SvgText
            y={textOffsetY + fontSize * 0.35}
            textAnchor="middle"
            fontFamily={typography.heading.fontFamily}
            fontSize={fontSize}
            fill={colors.textInverse}
          >
            {badgeText}
          </SvgText>
        </G>
      </Svg>
    </Animated.View>
  );
}
