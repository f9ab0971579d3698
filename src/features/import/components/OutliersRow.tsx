import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { SettingsRow } from '../../../components/SettingsRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { formatCount, formatQuantity } from '../../../domain/numbers';
import { formatSet } from '../../../domain/setText';
import { spacing } from '../../../theme';
import type { OutlierSet } from '../importPlan';
import { formatShortDate } from '../importText';

interface OutliersRowProps {
  outliers: readonly OutlierSet[];
  confirmedLineNumbers: readonly number[];
  onChange: (confirmedLineNumbers: number[]) => void;
}

/** A row that opens a sheet in which the user confirms each outlier. */
export function OutliersRow({
  outliers,
  confirmedLineNumbers,
  onChange,
}: OutliersRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = formatQuantity(outliers.length, 'possible typo');
  const isConfirmed = (set: OutlierSet): boolean => confirmedLineNumbers.includes(set.lineNumber);
  const excludedCount = outliers.filter((set) => !isConfirmed(set)).length;

  function renderOutlier({ item: set }: { item: OutlierSet }): ReactElement {
    const otherLineNumbers = confirmedLineNumbers.filter((number) => number !== set.lineNumber);
    return (
      <SwitchRow
        label={formatSet(set, set.exercise.measurementType, set.enteredUnit)}
        description={`${set.exercise.name} · ${formatShortDate(set.date)} · line ${set.lineNumber}`}
        value={isConfirmed(set)}
        onChange={(isOn) =>
          onChange(isOn ? [...otherLineNumbers, set.lineNumber] : otherLineNumbers)
        }
      />
    );
  }

  return (
    <>
      <SettingsRow
        icon="warning-outline"
        label={label}
        description={
          excludedCount > 0
            ? `${formatCount(excludedCount)} left out unless you confirm`
            : 'Confirmed as correct'
        }
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        isScrollable={false}
        title={label}
        onClose={() => setIsOpen(false)}
        footer={<Button label="Done" onPress={() => setIsOpen(false)} />}
      >
        <FlatList
          data={outliers}
          extraData={confirmedLineNumbers}
          contentContainerStyle={styles.list}
          ListHeaderComponentStyle={styles.explanation}
          ListHeaderComponent={
            <AppText tone="secondary">
              These sets are far above your others and would become records. Switch on the ones you
              really did.
            </AppText>
          }
          renderItem={renderOutlier}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
  explanation: { paddingBottom: spacing.sm },
});
