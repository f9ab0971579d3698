import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../theme';
import { knurlMarkPaths } from './illustrations/knurlMarkPaths';

interface KnurlMarkProps {
  size?: number;
}

export function KnurlMark({ size = 64 }: KnurlMarkProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={knurlMarkPaths.base} fill={colors.primary} />
        <Path d={knurlMarkPaths.highlight} fill={colors.accent} />
      </Svg>
    </View>
  );
}
