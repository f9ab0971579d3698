// The static entry point uses the font that the package embeds in the native build.
import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';

import { sizes, toneColors, type Tone } from '../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** A decorative glyph. Screen readers skip it, so the surrounding control supplies the label. */
export function Icon({ name, size = sizes.icon, tone = 'primary' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={toneColors[tone]} aria-hidden />;
}
