import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Assignment, ClientDetail } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { PagedList } from '../../../../components/PagedList';
import { ScreenFooter } from '../../../../components/ScreenFooter';
import { SectionHeader } from '../../../../components/SectionHeader';
import { spacing } from '../../../../theme';
import { useClientHistoryProps } from '../../hooks/useClientHistoryProps';
import type { RefreshProps } from '../../hooks/useQueryRefresh';
import { AssignmentRow } from './AssignmentRow';
import { ClientWeekCard } from './ClientWeekCard';

interface ClientPlanProps extends RefreshProps {
  client: ClientDetail;
}

function getFirstWeekday({ workout }: Assignment): number {
  return workout.scheduledWeekdays[0] ?? Number.MAX_SAFE_INTEGER;
}

/** The client's week and the workouts that the viewer assigned to them. */
export function ClientPlan({ client, ...refreshProps }: ClientPlanProps): ReactElement {
  const navigation = useNavigation();
  const clientId = client.summary.user.id;
  const { exercisesById, onOpenSession } = useClientHistoryProps(clientId, client.exercises);
  return (
    <>
      <PagedList
        {...refreshProps}
        data={[...client.assignments].sort(
          (first, second) => getFirstWeekday(first) - getFirstWeekday(second),
        )}
        keyExtractor={({ workout }) => workout.id}
        renderItem={({ item }) => (
          <AssignmentRow
            workout={item.workout}
            version={item.version}
            exercisesById={exercisesById}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <ClientWeekCard summary={client.summary} onOpenSession={onOpenSession} />
            <SectionHeader title="Assigned workouts" />
          </View>
        }
        emptyState={
          <Card variant="dashed">
            <AppText variant="label" tone="secondary" align="center">
              A workout you assign appears in their Library, and its days in the week above.
            </AppText>
          </Card>
        }
      />
      <ScreenFooter>
        <Button
          label="Assign workout"
          icon="add"
          onPress={() => navigation.navigate('AssignWorkout', { clientId })}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
