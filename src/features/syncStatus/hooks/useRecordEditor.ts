import { useNavigation } from '@react-navigation/native';

import type { SyncRecord } from '../../../api/generated';

/** Returns a function that opens the editor of a record, or null if it has none. */
export function useRecordEditor(record: SyncRecord | undefined): (() => void) | null {
  const navigation = useNavigation();
  if (record === undefined || record.data.deleted) {
    return null;
  }
  const { kind, data } = record;
  switch (kind) {
    case 'workout':
      return () => navigation.navigate('WorkoutBuilder', { workoutId: data.id });
    case 'session':
      return () => navigation.navigate('SessionEditor', { sessionId: data.id });
    case 'exercise':
      return () => navigation.navigate('ExerciseEditor', { exerciseId: data.id });
    case 'body_entry':
      return () => navigation.navigate('BodyEntryEditor', { entryId: data.id });
    default:
      return null;
  }
}
