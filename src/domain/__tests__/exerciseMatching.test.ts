import { findMatchingExercise } from '../exerciseMatching';
import { buildExercise, indexExercises } from './builders';

const authorExercise = buildExercise({ id: 'author', name: 'Développé Couché' });
const sameName = buildExercise({ id: 'same-name', name: 'developpe-couche' });
const copy = { ...buildExercise({ id: 'copy', name: 'Renamed' }), sourceExerciseId: 'author' };

it('prefers the same id', () => {
  expect(
    findMatchingExercise(authorExercise, indexExercises(sameName, copy, authorExercise))?.id,
  ).toBe('author');
});

it('prefers a copy to an equal name', () => {
  expect(findMatchingExercise(authorExercise, indexExercises(sameName, copy))?.id).toBe('copy');
});

it('matches by normalized name', () => {
  expect(findMatchingExercise(authorExercise, indexExercises(sameName))?.id).toBe('same-name');
});

it('does not match a name with another measurement type', () => {
  const viewerExercises = indexExercises({ ...sameName, measurementType: 'duration' });

  expect(findMatchingExercise(authorExercise, viewerExercises)).toBeNull();
});

it('does not match names that normalize to the empty string', () => {
  const viewerExercises = indexExercises(buildExercise({ name: '🏋️' }));

  expect(findMatchingExercise({ ...authorExercise, name: '❤️' }, viewerExercises)).toBeNull();
});
