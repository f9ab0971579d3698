import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import type { RootRoutes } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { useAppSelector } from '../../../store/hooks';
import { selectExercisesById } from '../catalogueSlice';

type CreateExercise = (initialValues?: RootRoutes['ExerciseEditor']['initialValues']) => void;

/** Returns a function that opens the editor. `onCreated` is called after the editor has closed. */
export function useExerciseCreation(onCreated?: (exerciseId: string) => void): CreateExercise {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { generateId } = useServices();
  const exercisesById = useAppSelector(selectExercisesById);
  const newIdRef = useRef<string>(null);

  useEffect(() => {
    const exerciseId = newIdRef.current;
    if (isFocused && exerciseId !== null && exercisesById.has(exerciseId)) {
      newIdRef.current = null;
      onCreated?.(exerciseId);
    }
  }, [exercisesById, isFocused, onCreated]);

  return (initialValues) => {
    const exerciseId = generateId();
    newIdRef.current = exerciseId;
    Keyboard.dismiss();
    navigation.navigate('ExerciseEditor', { exerciseId, initialValues });
  };
}
