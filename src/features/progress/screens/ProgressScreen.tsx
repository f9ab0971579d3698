import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { GraphRange, Session } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenToolbar } from '../../../components/ScreenToolbar';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { ListSkeleton } from '../../../components/Skeleton';
import { TabHeader } from '../../../components/TabHeader';
import { useAppSelector } from '../../../store/hooks';
import { selectSessions } from '../../../sync/selectors';
import { selectExerciseHistory } from '../../exercises/historySelectors';
import { ShareGraphButton } from '../../graphSharing/components/ShareGraphButton';
import { HistoryGuard } from '../../history/components/HistoryGuard';
import { SessionHistoryList } from '../../history/components/SessionHistoryList';
import { useOwnHistoryProps } from '../../history/hooks/useOwnHistoryProps';
import { selectPersonalBestGetter } from '../../history/selectors';
import { RecordSyncLabel } from '../../syncStatus/components/RecordSyncLabel';
import type { RangeSelectionProps } from '../components/ExerciseGraph';
import {
  ExerciseProgressBrowser,
  type ExerciseSelectionProps,
} from '../components/ExerciseProgressBrowser';
import { ProgressSkeleton } from '../components/ProgressSkeleton';

const SECTIONS = [
  { value: 'exercises', label: 'Exercises' },
  { value: 'history', label: 'History' },
] as const;

const EMPTY_STATES = {
  exercises: {
    illustration: 'progress',
    title: 'Watch your strength grow',
    message: 'Finish a session and every exercise gets its own graph and records.',
  },
  history: {
    illustration: 'history',
    title: 'No sessions yet',
    message: 'Each session you finish appears here, with your weekly volume.',
  },
} as const;

type Section = (typeof SECTIONS)[number]['value'];

export function ProgressScreen(): ReactElement {
  const [section, setSection] = useState<Section>('exercises');
  const [exerciseId, setExerciseId] = useState<string | null>(null);
  const [range, setRange] = useState<GraphRange | null>(null);
  return (
    <Screen>
      <TabHeader
        title="Progress"
        actions={
          section === 'exercises' && <ShareGraphButton exerciseId={exerciseId} range={range} />
        }
      />
      <ScreenToolbar>
        <SegmentedControl label="View" options={SECTIONS} value={section} onChange={setSection} />
      </ScreenToolbar>
      {section === 'exercises' ? (
        <HistoryGuard skeleton={<ProgressSkeleton />}>
          <OwnExercises
            selectedExerciseId={exerciseId}
            onSelectExercise={setExerciseId}
            initialRange={range}
            onRangeChange={setRange}
          />
        </HistoryGuard>
      ) : (
        <HistoryGuard skeleton={<ListSkeleton />}>
          <OwnHistory />
        </HistoryGuard>
      )}
    </Screen>
  );
}

function OwnExercises(selectionProps: ExerciseSelectionProps & RangeSelectionProps): ReactElement {
  const viewProps = useOwnHistoryProps();
  const history = useAppSelector(selectExerciseHistory);
  if (history.size === 0) {
    return <NoSessionsState section="exercises" />;
  }
  return <ExerciseProgressBrowser history={history} {...selectionProps} {...viewProps} />;
}

function renderSyncLabel(session: Session): ReactElement {
  return <RecordSyncLabel kind="session" id={session.id} />;
}

function OwnHistory(): ReactElement {
  const viewProps = useOwnHistoryProps();
  const sessions = useAppSelector(selectSessions);
  const getPersonalBests = useAppSelector(selectPersonalBestGetter);
  if (sessions.length === 0) {
    return <NoSessionsState section="history" />;
  }
  return (
    <SessionHistoryList
      sessions={sessions}
      getPersonalBests={getPersonalBests}
      renderStatus={renderSyncLabel}
      {...viewProps}
    />
  );
}

function NoSessionsState({ section }: { section: Section }): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      {...EMPTY_STATES[section]}
      action={{
        label: 'Choose a workout',
        onPress: () => navigation.navigate('Tabs', { screen: 'Library' }),
      }}
    >
      <Button
        label="Import from another app"
        icon="download-outline"
        variant="plain"
        size="medium"
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}
