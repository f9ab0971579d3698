import type { ReactElement } from 'react';

import { TextField } from '../../../components/TextField';
import { noteSchema } from '../../../domain/textSchemas';
import { useAutosavedText } from '../hooks/useAutosavedText';
import { TextSheet } from './TextSheet';

interface ExerciseNoteSheetProps {
  exerciseName: string;
  note: string | null;
  onChange: (note: string | null) => void;
  onClose: () => void;
}

export function ExerciseNoteSheet({
  exerciseName,
  note,
  onChange,
  onClose,
}: ExerciseNoteSheetProps): ReactElement {
  const noteField = useAutosavedText(note ?? '', noteSchema, (text) => onChange(text || null));
  return (
    <TextSheet title={exerciseName} error={noteField.error} onClose={onClose}>
      <TextField
        {...noteField}
        label="Note"
        placeholder="Seat height, grip, how it felt"
        hint="Notes never appear in a post."
        multiline
        autoFocus
      />
    </TextSheet>
  );
}
