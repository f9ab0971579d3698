import type { EditDraft } from '../draft/draftReducer';

export type SheetRequest =
  | { kind: 'reorder' }
  | { kind: 'set_options' | 'plates'; setId: string }
  | { kind: 'exercise_menu' | 'note' | 'rest'; sessionExerciseId: string };

/** What an exercise's controls can do. Its identity is stable, so that memoization holds. */
export interface DraftCommands {
  editDraft: EditDraft;
  completeSet: (setId: string) => void;
  openSheet: (request: SheetRequest) => void;
}
