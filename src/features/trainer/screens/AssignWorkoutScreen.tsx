import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { FieldMessage } from '../../../components/FieldMessage';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { ListSkeleton } from '../../../components/Skeleton';
import { WeekdaySelector } from '../../../components/WeekStrip';
import { formatQuantity } from '../../../domain/numbers';
import type { RootScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { ClientOption } from '../components/assignment/ClientOption';
import { WorkoutField } from '../components/assignment/WorkoutField';
import { WorkoutSheet } from '../components/assignment/WorkoutSheet';
import { QueryFallback } from '../components/QueryFallback';
import { useAssignmentForm } from '../hooks/useAssignmentForm';
import { useGetTrainerHubQuery } from '../linkEndpoints';

export function AssignWorkoutScreen({
  navigation,
  route,
}: RootScreenProps<'AssignWorkout'>): ReactElement {
  const query = useGetTrainerHubQuery();
  const clients = query.currentData?.clients;
  const form = useAssignmentForm(route.params, clients ?? []);
  const { workout, clientIds, setClientIds } = form;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const screenHeader = <ScreenHeader title="Assign workout" leading="close" />;

  if (clients === undefined) {
    return (
      <Screen>
        {screenHeader}
        <QueryFallback
          query={query}
          subject="your clients"
          skeleton={<ListSkeleton variant="person" />}
        />
      </Screen>
    );
  }

  function toggleClient(clientId: string): void {
    const otherIds = clientIds.filter((id) => id !== clientId);
    setClientIds(clientIds.includes(clientId) ? otherIds : [...otherIds, clientId]);
  }

  const selectionAction =
    clientIds.length === clients.length
      ? { label: 'Clear', onPress: () => setClientIds([]) }
      : { label: 'Select all', onPress: () => setClientIds(clients.map(({ user }) => user.id)) };

  return (
    <Screen>
      {screenHeader}
      <ConnectionBanner isPinned detail="Connect to assign a workout." />
      <PagedList
        data={clients}
        keyExtractor={({ user }) => user.id}
        renderItem={({ item }) => (
          <ClientOption
            client={item}
            isSelected={clientIds.includes(item.user.id)}
            onToggle={() => toggleClient(item.user.id)}
          />
        )}
        ListHeaderComponent={
          <View style={styles.fields}>
            <WorkoutField workout={workout} onPress={() => setIsSheetOpen(true)} />
            <View style={styles.schedule}>
              <SectionHeader title="Days" detail="Optional" />
              <WeekdaySelector value={form.weekdays} onChange={form.setWeekdays} />
              <FieldMessage hint="Each client gets their own copy, which you can adjust later." />
            </View>
            <SectionHeader
              title="Clients"
              action={clients.length > 1 ? selectionAction : undefined}
            />
          </View>
        }
        emptyState={
          <AppText tone="secondary">No clients yet. Invite one from the Trainer hub.</AppText>
        }
      />
      <ScreenFooter>
        <Button
          label={
            clientIds.length === 0
              ? 'Assign'
              : `Assign to ${formatQuantity(clientIds.length, 'client')}`
          }
          isDisabled={workout === undefined || clientIds.length === 0}
          isLoading={form.isSubmitting}
          onPress={form.submitAssignment}
        />
      </ScreenFooter>
      {isSheetOpen && (
        <WorkoutSheet
          onSelect={(workoutId) => navigation.setParams({ workoutId })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  schedule: { gap: spacing.xs },
});
