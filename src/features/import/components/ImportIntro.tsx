import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FormScrollView } from '../../../components/FormScrollView';
import { Illustration } from '../../../components/Illustration';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { getSessionDate } from '../../../domain/dates';
import { useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { formatDateRange, formatRecordCount } from '../importText';
import { type PastImport, selectPastImports } from '../selectors';
import { UndoImportButton } from './UndoImportButton';

const SOURCES = [
  { label: 'Strong', description: 'Export your data in Settings' },
  { label: 'Hevy', description: 'Export workouts or measurements' },
  { label: 'FitNotes', description: 'Use Spreadsheet Export' },
];

interface ImportIntroProps {
  onPickFile: () => void;
}

export function ImportIntro({ onPickFile }: ImportIntroProps): ReactElement {
  const pastImports = useAppSelector(selectPastImports);
  return (
    <>
      <FormScrollView>
        <View style={styles.headline}>
          <Illustration name="history" width={160} />
          <AppText role="heading" variant="title" align="center">
            Bring your history
          </AppText>
          <AppText tone="secondary" align="center">
            Keep your graphs and records. You’ll see a preview first, and nothing is posted.
          </AppText>
        </View>
        {pastImports.length > 0 && (
          <SettingsCard title="Past imports">
            {pastImports.map((pastImport) => (
              <PastImportRow key={pastImport.importId} pastImport={pastImport} />
            ))}
          </SettingsCard>
        )}
        <SettingsCard
          title="Get a CSV file from your old app"
          footer="A Knurl export works too. Importing a newer file later adds only what’s new."
        >
          {SOURCES.map((source) => (
            <SettingsRow key={source.label} icon="document-text-outline" {...source} />
          ))}
        </SettingsCard>
      </FormScrollView>
      <ScreenFooter>
        <Button label="Choose a file" icon="folder-open-outline" onPress={onPickFile} />
      </ScreenFooter>
    </>
  );
}

function PastImportRow({ pastImport }: { pastImport: PastImport }): ReactElement {
  const { importId, sessions, bodyEntries } = pastImport;
  const dates = [...sessions.map(getSessionDate), ...bodyEntries.map(({ date }) => date)];
  const recordCountText = formatRecordCount(dates.length, pastImport);
  return (
    <SettingsRow
      label={recordCountText}
      description={formatDateRange(dates)}
      trailing={
        <UndoImportButton
          label="Undo"
          variant="secondary"
          size="small"
          importId={importId}
          recordCountText={recordCountText}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
});
