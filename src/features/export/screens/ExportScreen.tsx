import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { FormScrollView } from '../../../components/FormScrollView';
import type { IconName } from '../../../components/Icon';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScreenIntroduction } from '../../../components/ScreenIntroduction';
import { SettingsRow } from '../../../components/SettingsRow';
import { DetailSkeleton } from '../../../components/Skeleton';
import { StatRow } from '../../../components/StatRow';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { formatCount } from '../../../domain/numbers';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectBodyEntries, selectSessions, selectWorkouts } from '../../../sync/selectors';
import { spacing } from '../../../theme';
import { HistoryGuard } from '../../history/components/HistoryGuard';
import { type ExportFormat, shareExport } from '../exportThunks';

interface ExportCardProps {
  format: ExportFormat;
  icon: IconName;
  label: string;
  description: string;
  isDisabled?: boolean;
}

export function ExportScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Export" />
      <HistoryGuard skeleton={<DetailSkeleton />}>
        <ExportOptions />
      </HistoryGuard>
    </Screen>
  );
}

function ExportOptions(): ReactElement {
  const sessionCount = useAppSelector(selectSessions).length;
  const workoutCount = useAppSelector(selectWorkouts).length;
  const bodyEntryCount = useAppSelector(selectBodyEntries).length;
  return (
    <FormScrollView>
      <ConnectionBanner detail="An export has what’s on this phone." />
      <ScreenIntroduction title="Your data is yours">
        Save a copy, or open it in another app.
      </ScreenIntroduction>
      <StatRow
        stats={[
          { label: 'Sessions', value: formatCount(sessionCount) },
          { label: 'Workouts', value: formatCount(workoutCount) },
          { label: 'Body entries', value: formatCount(bodyEntryCount) },
        ]}
      />
      <ExportCard
        format="csv"
        icon="grid-outline"
        label="Sessions"
        description={
          sessionCount === 0
            ? 'Available once you’ve finished a session.'
            : 'One row for each set, for a spreadsheet or a later import.'
        }
        isDisabled={sessionCount === 0}
      />
      <ExportCard
        format="json"
        icon="archive-outline"
        label="All training and body data"
        description="Sessions, workouts, exercises, body entries and your profile. Photos and videos aren’t included."
      />
    </FormScrollView>
  );
}

function ExportCard({ format, isDisabled, ...rowProps }: ExportCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const [startExport, isExporting] = useAsyncAction(() => dispatch(shareExport(format)));
  return (
    <Card style={styles.card}>
      <SettingsRow {...rowProps} />
      <Button
        label={`Export ${format.toUpperCase()}`}
        icon="share-outline"
        variant={format === 'csv' ? 'primary' : 'secondary'}
        size="medium"
        isLoading={isExporting}
        isDisabled={isDisabled}
        onPress={startExport}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
