import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../../../services/ServicesContext';

/** Resolves to the exercise ids in selection order, or to an empty list if the user cancels. */
type PickExercises = (options: { maxCount: number }) => Promise<string[]>;

/** Route params must be serializable, so the route carries a key of this map, not a callback. */
const resolversByRequestId = new Map<string, (exerciseIds: string[]) => void>();

/** Resolves the promise of `requestId`. Later calls with the same id have no effect. */
export function resolvePickerRequest(requestId: string, exerciseIds: string[]): void {
  resolversByRequestId.get(requestId)?.(exerciseIds);
  resolversByRequestId.delete(requestId);
}

/** Returns `pickExercises`. With a `maxCount` of 1, the first press closes the picker. */
export function useExercisePicker(): PickExercises {
  const navigation = useNavigation();
  const { generateId } = useServices();

  return useCallback(
    ({ maxCount }) =>
      new Promise((resolve) => {
        const requestId = generateId();
        resolversByRequestId.set(requestId, resolve);
        Keyboard.dismiss();
        navigation.navigate('ExercisePicker', { requestId, maxCount });
      }),
    [generateId, navigation],
  );
}
