import type { ReactElement } from 'react';

import { useAppSelector } from '../../../store/hooks';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import { getExerciseName } from '../../history/historyText';
import { draftActions } from '../draft/draftReducer';
import { findSetLocation, type SessionDraft } from '../draft/sessionDraft';
import type { ExerciseEdits } from '../hooks/useExerciseEdits';
import type { DraftCommands, SheetRequest } from './draftCommands';
import { ExerciseMenu } from './ExerciseMenu';
import { ExerciseNoteSheet } from './ExerciseNoteSheet';
import { ExerciseRestSheet } from './ExerciseRestSheet';
import { PlateCalculatorSheet } from './PlateCalculatorSheet';
import { ReorderSheet } from './ReorderSheet';
import { SetOptionsSheet } from './SetOptionsSheet';

interface DraftSheetProps<Request = SheetRequest> {
  request: Request;
  draft: SessionDraft;
  commands: DraftCommands;
  edits: ExerciseEdits;
  onClose: () => void;
}

/** Renders the requested sheet, or nothing if its set or exercise is no longer in `draft`. */
export function DraftSheet({ request, ...props }: DraftSheetProps): ReactElement {
  if ('setId' in request) return <SetSheet request={request} {...props} />;
  if ('sessionExerciseId' in request) return <ExerciseSheet request={request} {...props} />;
  return (
    <ReorderSheet
      exercises={props.draft.exercises}
      editDraft={props.commands.editDraft}
      onClose={props.onClose}
    />
  );
}

function SetSheet({
  request,
  draft,
  commands,
  edits,
  onClose,
}: DraftSheetProps<Extract<SheetRequest, { setId: string }>>): ReactElement | null {
  const exercisesById = useAppSelector(selectExercisesById);
  const location = findSetLocation(draft, request.setId);
  if (!location) return null;

  if (request.kind === 'plates')
    return <PlateCalculatorSheet set={location.set} onClose={onClose} />;
  return (
    <SetOptionsSheet
      location={location}
      exercise={exercisesById.get(location.exercise.exerciseId)}
      commands={commands}
      edits={edits}
      onClose={onClose}
    />
  );
}

function ExerciseSheet({
  request: { kind, sessionExerciseId },
  draft,
  commands,
  edits,
  onClose,
}: DraftSheetProps<Extract<SheetRequest, { sessionExerciseId: string }>>): ReactElement | null {
  const exercisesById = useAppSelector(selectExercisesById);
  const draftExercise = draft.exercises.find(({ id }) => id === sessionExerciseId);
  if (!draftExercise) return null;

  const exercise = exercisesById.get(draftExercise.exerciseId);
  switch (kind) {
    case 'exercise_menu':
      return (
        <ExerciseMenu
          draft={draft}
          draftExercise={draftExercise}
          exercise={exercise}
          commands={commands}
          edits={edits}
          onClose={onClose}
        />
      );
    case 'note':
      return (
        <ExerciseNoteSheet
          exerciseName={getExerciseName(exercise)}
          note={draftExercise.note}
          onChange={(note) =>
            commands.editDraft(
              draftActions.exerciseChanged({ sessionExerciseId, changes: { note } }),
            )
          }
          onClose={onClose}
        />
      );
    case 'rest':
      return (
        <ExerciseRestSheet
          exerciseName={getExerciseName(exercise)}
          restSec={draftExercise.restSec}
          onChange={(restSec) =>
            commands.editDraft(
              draftActions.exerciseChanged({ sessionExerciseId, changes: { restSec } }),
            )
          }
          onClose={onClose}
        />
      );
  }
}
