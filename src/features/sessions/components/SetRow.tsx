import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { MeasurementType, PersonalBest, WeightUnit } from '../../../api/generated';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { FieldMessage } from '../../../components/FieldMessage';
import { Icon } from '../../../components/Icon';
import { SET_TYPE_MARKERS } from '../../../components/setTypeMarkers';
import { useIsNarrowLayout } from '../../../components/useIsNarrowLayout';
import { calculateSetEstimatedMax } from '../../../domain/estimatedMax';
import { formatRpe } from '../../../domain/reps';
import { formatEstimate, getDisplayEstimate } from '../../../domain/weight';
import { colors, maxFontScales, radii, sizes, spacing } from '../../../theme';
import { draftActions } from '../draft/draftReducer';
import { getPersonalBestMark } from '../draft/personalBestMark';
import type { DraftSet } from '../draft/sessionDraft';
import { findSetError, SET_COLUMNS } from '../draft/setFields';
import { formatSetName } from '../draft/setLabels';
import type { DraftCommands } from './draftCommands';
import { columnStyles } from './SetColumnHeadings';
import { SetInput } from './SetInput';

interface SetRowProps {
  set: DraftSet;
  setNumber: number;
  exerciseName: string;
  measurementType: MeasurementType;
  unit: WeightUnit;
  /** The personal bests that this set holds. */
  personalBests: readonly PersonalBest[];
  commands: DraftCommands;
  /** Called when the checkbox is pressed while the set is valid and not done. */
  onComplete: () => void;
}

interface SetMarkerProps extends Pick<SetRowProps, 'set' | 'setNumber'> {
  label: string;
  onPress: () => void;
}

interface EstimateTextProps {
  estimateKg: number | null;
  unit: WeightUnit;
  isPersonalBest: boolean;
}

export function SetRow({
  set,
  setNumber,
  exerciseName,
  measurementType,
  unit,
  personalBests,
  commands: { editDraft, openSheet },
  onComplete,
}: SetRowProps): ReactElement {
  const [wasCompletionRefused, setWasCompletionRefused] = useState(false);
  const setId = set.id;
  const label = `${exerciseName} ${formatSetName(set.setType, setNumber).toLowerCase()}`;
  const mark = getPersonalBestMark(personalBests);
  const error = findSetError(set, measurementType);
  // A blank field is not an error until the user tries to log its set.
  const visibleError =
    set.done || wasCompletionRefused || set.invalidInputs.length > 0 ? error : null;

  function toggleDone(): void {
    if (set.done) {
      editDraft(draftActions.setChanged({ setId, changes: { done: false, completedAt: null } }));
      return;
    }
    setWasCompletionRefused(error !== null);
    if (error === null) {
      Keyboard.dismiss();
      onComplete();
    }
  }

  return (
    <View style={styles.container}>
      <View style={columnStyles.row}>
        <SetMarker
          set={set}
          setNumber={setNumber}
          label={`${label} options`}
          onPress={() => openSheet({ kind: 'set_options', setId })}
        />
        {SET_COLUMNS[measurementType].map(({ field, label: columnLabel }) => (
          <SetInput
            key={field}
            set={set}
            field={field}
            unit={unit}
            label={`${label} ${columnLabel.toLowerCase()}`}
            isInvalid={visibleError?.field === field}
            mark={mark?.field === field && error === null ? mark : null}
            onChangeText={(text) =>
              editDraft(draftActions.setFieldEdited({ setId, field, text, unit }))
            }
          />
        ))}
        {measurementType === 'weight_reps' && (
          <EstimateText
            estimateKg={set.done && !error ? calculateSetEstimatedMax(set, measurementType) : null}
            unit={unit}
            isPersonalBest={personalBests.some(({ kind }) => kind === 'estimated_max')}
          />
        )}
        <AppPressable
          role="checkbox"
          aria-label={`${label} done`}
          aria-checked={set.done}
          onPress={toggleDone}
          style={[columnStyles.checkbox, styles.checkbox, set.done && styles.checked]}
        >
          <Icon name="checkmark" tone={set.done ? 'inverse' : 'secondary'} />
        </AppPressable>
      </View>
      {visibleError && (
        <View style={styles.error}>
          <FieldMessage error={visibleError.message} />
        </View>
      )}
    </View>
  );
}

function SetMarker({ set, setNumber, label, onPress }: SetMarkerProps): ReactElement {
  const { name, letter, tone } = SET_TYPE_MARKERS[set.setType];
  return (
    <AppPressable
      aria-label={label}
      accessibilityHint={set.rpe === null ? name : `${name}, ${formatRpe(set.rpe)}`}
      onPress={onPress}
      style={[columnStyles.marker, styles.marker]}
    >
      <AppText variant="labelStrong" tone={tone} maxFontSizeMultiplier={maxFontScales.compact}>
        {letter ?? setNumber}
      </AppText>
      {set.rpe !== null && (
        <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={maxFontScales.compact}>
          @{set.rpe}
        </AppText>
      )}
    </AppPressable>
  );
}

function EstimateText({ estimateKg, unit, isPersonalBest }: EstimateTextProps): ReactElement {
  const hasNarrowColumns = useIsNarrowLayout();

  if (estimateKg === null) {
    return (
      <AppText aria-hidden tone="secondary" align="center" style={columnStyles.estimate}>
        –
      </AppText>
    );
  }
  return (
    <AppText
      aria-label={`Estimated max ${formatEstimate(estimateKg, unit)}`}
      variant="labelStrong"
      tone={isPersonalBest ? 'accent' : 'primary'}
      align="center"
      maxFontSizeMultiplier={maxFontScales.compact}
      style={columnStyles.estimate}
    >
      {getDisplayEstimate(estimateKg, unit)}
      <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={maxFontScales.compact}>
        {hasNarrowColumns ? '' : ` ${unit}`}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  // The top padding holds the part of a personal best mark that is above its input.
  container: { paddingVertical: spacing.xs },
  marker: { minHeight: sizes.input, alignItems: 'center', justifyContent: 'center' },
  checkbox: {
    height: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.control,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  error: { paddingTop: spacing.xs, paddingLeft: sizes.touchTarget },
});
