import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { WeightUnit } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { FormScrollView } from '../../../components/FormScrollView';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenIntroduction } from '../../../components/ScreenIntroduction';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { getDisplayWeight } from '../../../domain/weight';
import type { ParsedFile } from '../parser/types';

const SAMPLE_COUNT = 4;

interface UnitQuestionProps {
  file: ParsedFile;
  onChooseUnit: (unit: WeightUnit) => void;
}

/** Returns one set of each of the most trained exercises, with its weight as the file has it. */
function listSampleSets({ exercises }: ParsedFile): { label: string; value: string }[] {
  return [...exercises]
    .sort((first, second) => second.sets.length - first.sets.length)
    .flatMap(({ name, sets }) => {
      const set = sets.findLast(({ weightKg, reps }) => weightKg && reps);
      if (!set?.weightKg) {
        return [];
      }
      const weight = getDisplayWeight(set.weightKg, set.enteredUnit, set.enteredUnit);
      return [{ label: name, value: `${weight} × ${set.reps}` }];
    })
    .slice(0, SAMPLE_COUNT);
}

export function UnitQuestion({ file, onChooseUnit }: UnitQuestionProps): ReactElement {
  const sampleSets = listSampleSets(file);
  return (
    <>
      <FormScrollView>
        <ScreenIntroduction title="Kilograms or pounds?">
          This file doesn’t say. Choose the unit that {file.source} showed when you exported it.
          Distances are read as kilometres with kilograms, and as miles with pounds.
        </ScreenIntroduction>
        {sampleSets.length > 0 && (
          <SettingsCard title="From your file">
            {sampleSets.map((sampleSet) => (
              <SettingsRow key={sampleSet.label} {...sampleSet} />
            ))}
          </SettingsCard>
        )}
      </FormScrollView>
      <ScreenFooter direction="row">
        <Button label="Kilograms" onPress={() => onChooseUnit('kg')} style={styles.button} />
        <Button label="Pounds" onPress={() => onChooseUnit('lb')} style={styles.button} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: '40%' },
});
