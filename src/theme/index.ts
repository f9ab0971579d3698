export { colors, toneColors, type Tone } from './colors';
export { fontAssets } from './fontAssets';
export { radii, sizes, spacing } from './layout';
export { motion, opacities } from './motion';
export { maxFontScales, typography, type TextVariant } from './typography';
