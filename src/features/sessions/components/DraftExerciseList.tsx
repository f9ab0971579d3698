import { useMemo, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { FlatList, Keyboard, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { sizes, spacing } from '../../../theme';
import type { SessionDraft, DraftExercise } from '../draft/sessionDraft';
import { useExerciseEdits } from '../hooks/useExerciseEdits';
import type { DraftCommands, SheetRequest } from './draftCommands';
import { DraftSheet } from './DraftSheet';
import { ExerciseSection } from './ExerciseSection';

/** Distance from the keyboard to the caret: the keyboard toolbar, a set's error and the next set. */
const KEYBOARD_OFFSET = 3 * sizes.input;

interface DraftExerciseListProps extends Omit<DraftCommands, 'openSheet'> {
  draft: SessionDraft;
  listRef: RefObject<FlatList<DraftExercise> | null>;
  header?: ReactElement;
  /** Further content below the button that adds exercises. */
  footer?: ReactNode;
}

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_OFFSET} />;
}

/** The editable exercises of a draft. `editDraft` and `completeSet` must have stable identities. */
export function DraftExerciseList({
  draft,
  editDraft,
  completeSet,
  listRef,
  header,
  footer,
}: DraftExerciseListProps): ReactElement {
  const [sheetRequest, setSheetRequest] = useState<SheetRequest | null>(null);
  const edits = useExerciseEdits(draft, editDraft);

  const { id, startedAt, workoutId } = draft;
  const session = useMemo(() => ({ id, startedAt, workoutId }), [id, startedAt, workoutId]);
  const commands = useMemo<DraftCommands>(
    () => ({
      editDraft,
      completeSet,
      openSheet(request) {
        Keyboard.dismiss();
        setSheetRequest(request);
      },
    }),
    [editDraft, completeSet],
  );

  return (
    <>
      <FlatList
        ref={listRef}
        data={draft.exercises}
        renderItem={({ item }) => (
          <ExerciseSection draftExercise={item} session={session} commands={commands} />
        )}
        renderScrollComponent={renderScrollView}
        keyboardShouldPersistTaps="handled"
        // On Android, clipping detaches a focused input, and hides inputs from the Next button.
        removeClippedSubviews={false}
        initialNumToRender={5}
        windowSize={9}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current?.scrollToOffset({ offset: index * averageItemLength })
        }
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            illustration="workouts"
            title="What’s first?"
            message="Add an exercise, and last time’s numbers are filled in for you."
          />
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <Button
              label="Add exercises"
              icon="add"
              variant={draft.exercises.length === 0 ? 'primary' : 'accent'}
              onPress={edits.addExercises}
            />
            {footer}
          </View>
        }
      />
      {sheetRequest && (
        <DraftSheet
          request={sheetRequest}
          draft={draft}
          commands={commands}
          edits={edits}
          onClose={() => setSheetRequest(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  footer: { gap: spacing.sm },
});
