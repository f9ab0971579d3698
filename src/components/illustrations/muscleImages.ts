import type { ImageRequireSource } from 'react-native';

import type { MuscleGroup } from '../../api/generated';

// `npm run generate:artwork` renders these files. Metro requires each path as a literal.

export const BODY_IMAGE: ImageRequireSource = require('../../../assets/muscles/body.png');

export const LAYER_IMAGES: Record<MuscleGroup, ImageRequireSource> = {
  chest: require('../../../assets/muscles/layers/chest.png'),
  back: require('../../../assets/muscles/layers/back.png'),
  lower_back: require('../../../assets/muscles/layers/lower_back.png'),
  traps: require('../../../assets/muscles/layers/traps.png'),
  shoulders: require('../../../assets/muscles/layers/shoulders.png'),
  biceps: require('../../../assets/muscles/layers/biceps.png'),
  triceps: require('../../../assets/muscles/layers/triceps.png'),
  forearms: require('../../../assets/muscles/layers/forearms.png'),
  core: require('../../../assets/muscles/layers/core.png'),
  glutes: require('../../../assets/muscles/layers/glutes.png'),
  quadriceps: require('../../../assets/muscles/layers/quadriceps.png'),
  hamstrings: require('../../../assets/muscles/layers/hamstrings.png'),
  adductors: require('../../../assets/muscles/layers/adductors.png'),
  calves: require('../../../assets/muscles/layers/calves.png'),
  neck: require('../../../assets/muscles/layers/neck.png'),
  full_body: require('../../../assets/muscles/layers/full_body.png'),
  cardio: require('../../../assets/muscles/layers/cardio.png'),
};

export const THUMBNAIL_IMAGES: Record<MuscleGroup, ImageRequireSource> = {
  chest: require('../../../assets/muscles/thumbnails/chest.png'),
  back: require('../../../assets/muscles/thumbnails/back.png'),
  lower_back: require('../../../assets/muscles/thumbnails/lower_back.png'),
  traps: require('../../../assets/muscles/thumbnails/traps.png'),
  shoulders: require('../../../assets/muscles/thumbnails/shoulders.png'),
  biceps: require('../../../assets/muscles/thumbnails/biceps.png'),
  triceps: require('../../../assets/muscles/thumbnails/triceps.png'),
  forearms: require('../../../assets/muscles/thumbnails/forearms.png'),
  core: require('../../../assets/muscles/thumbnails/core.png'),
  glutes: require('../../../assets/muscles/thumbnails/glutes.png'),
  quadriceps: require('../../../assets/muscles/thumbnails/quadriceps.png'),
  hamstrings: require('../../../assets/muscles/thumbnails/hamstrings.png'),
  adductors: require('../../../assets/muscles/thumbnails/adductors.png'),
  calves: require('../../../assets/muscles/thumbnails/calves.png'),
  neck: require('../../../assets/muscles/thumbnails/neck.png'),
  full_body: require('../../../assets/muscles/thumbnails/full_body.png'),
  cardio: require('../../../assets/muscles/thumbnails/cardio.png'),
};
