import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExerciseSummary } from '../../../api/generated';
import { Chip } from '../../../components/Chip';
import { ActionMenu } from '../../../components/overlays/ActionMenu';
import type { MenuAction } from '../../../components/overlays/OverlayContext';
import { AppText } from '../../../components/AppText';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { spacing } from '../../../theme';
import { getExerciseName } from '../../history/historyText';
import { draftActions } from '../draft/draftReducer';
import type { SetLocation } from '../draft/sessionDraft';
import { formatSetName, getSetNumber, SET_TYPE_OPTIONS } from '../draft/setLabels';
import type { ExerciseEdits } from '../hooks/useExerciseEdits';
import { useSetRemoval } from '../hooks/useSetRemoval';
import type { DraftCommands } from './draftCommands';

const RPE_OPTIONS = [5, 6, 6.5, 7, 7.5, 8, 8.5, 9, 9.5, 10];

interface SetOptionsSheetProps {
  location: SetLocation;
  exercise: ExerciseSummary | undefined;
  commands: DraftCommands;
  edits: ExerciseEdits;
  onClose: () => void;
}

interface RpePickerProps {
  rpe: number | null;
  onChange: (rpe: number | null) => void;
}

export function SetOptionsSheet({
  location,
  exercise,
  commands: { editDraft, openSheet },
  edits,
  onClose,
}: SetOptionsSheetProps): ReactElement {
  const removeSet = useSetRemoval(editDraft);
  const { set, setIndex } = location;
  const { sets } = location.exercise;
  const setId = set.id;
  const setName = formatSetName(set.setType, getSetNumber(sets, setIndex));
  const isOnlySet = sets.length === 1;

  const actions: (MenuAction | false)[] = [
    exercise?.equipment === 'barbell' && {
      label: 'Plate calculator',
      icon: 'barbell-outline',
      onPress: () => openSheet({ kind: 'plates', setId }),
    },
    setIndex > 0 && {
      label: 'Move up',
      icon: 'arrow-up',
      onPress: () => editDraft(draftActions.setMoved({ setId, toIndex: setIndex - 1 })),
    },
    setIndex < sets.length - 1 && {
      label: 'Move down',
      icon: 'arrow-down',
      onPress: () => editDraft(draftActions.setMoved({ setId, toIndex: setIndex + 1 })),
    },
    {
      label: isOnlySet ? 'Remove exercise' : 'Remove set',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () =>
        isOnlySet ? edits.removeExercise(location.exercise) : removeSet(location.exercise, set),
    },
  ];

  return (
    <ActionMenu
      title={`${setName} · ${getExerciseName(exercise)}`}
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    >
      <SegmentedControl
        label="Set type"
        options={SET_TYPE_OPTIONS}
        value={set.setType}
        onChange={(setType) => editDraft(draftActions.setChanged({ setId, changes: { setType } }))}
      />
      <RpePicker
        rpe={set.rpe}
        onChange={(rpe) => editDraft(draftActions.setChanged({ setId, changes: { rpe } }))}
      />
    </ActionMenu>
  );
}

/** Pressing the selected value clears it. */
function RpePicker({ rpe, onChange }: RpePickerProps): ReactElement {
  // An imported set can have an RPE that is not among the options.
  const options = rpe === null || RPE_OPTIONS.includes(rpe) ? RPE_OPTIONS : [rpe, ...RPE_OPTIONS];
  return (
    <View style={styles.rpe}>
      <View>
        <AppText variant="bodyStrong">Effort (RPE)</AppText>
        <AppText variant="caption" tone="secondary">
          Optional. 10 is all you had, 8 leaves two reps in reserve.
        </AppText>
      </View>
      <View role="radiogroup" aria-label="RPE" style={styles.rpeOptions}>
        {options.map((option) => (
          <View key={option} style={styles.rpeOption}>
            <Chip
              role="radio"
              hasFixedWidth
              label={String(option)}
              isSelected={option === rpe}
              onPress={() => onChange(option === rpe ? null : option)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rpe: { gap: spacing.xs },
  rpeOptions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  rpeOption: { flexGrow: 1, flexBasis: '18%' },
});
