import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Body, { type ExtendedBodyPart, type Slug } from 'react-native-body-highlighter';

import { colors } from '../theme';
import { formatMuscleMapLabel, type MuscleMapProps } from './muscles/muscleMapProps';
import { MUSCLE_SLUGS } from './muscles/muscleSlugs';

/** The height of a figure at `scale={1}`. */
const BODY_HEIGHT = 400;
const NON_MUSCLE_SLUGS: Slug[] = ['head', 'hair', 'hands', 'knees', 'ankles', 'feet'];

/** A vector map of over 100 paths, for detail screens. List rows use CompactMuscleMap. */
export function MuscleMap({ primary, secondary = [], size = 150 }: MuscleMapProps): ReactElement {
  // For a repeated slug, Body uses the last entry.
  const bodyParts = [
    ...createBodyParts(NON_MUSCLE_SLUGS, colors.bodyNeutral),
    ...createBodyParts(Object.values(MUSCLE_SLUGS).flat(), colors.muscleInactive),
    ...createBodyParts(
      secondary.flatMap((group) => MUSCLE_SLUGS[group]),
      colors.muscleSecondary,
    ),
    ...createBodyParts(
      primary.flatMap((group) => MUSCLE_SLUGS[group]),
      colors.accent,
    ),
  ];
  return (
    <View accessible role="img" aria-label={formatMuscleMapLabel(primary)}>
      <View aria-hidden style={styles.figures}>
        <Body side="front" data={bodyParts} scale={size / BODY_HEIGHT} border="none" />
        <Body side="back" data={bodyParts} scale={size / BODY_HEIGHT} border="none" />
      </View>
    </View>
  );
}

function createBodyParts(slugs: readonly Slug[], color: string): ExtendedBodyPart[] {
  return slugs.map((slug) => ({ slug, color }));
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', pointerEvents: 'none' },
});
