import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import type { Assignment, AssignmentEditStatus, ClientDetail } from '../../../api/generated';
import { useToast } from '../../../components/OverlayProvider';
import type { ToastOptions } from '../../../components/overlays/OverlayContext';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { DetailSkeleton } from '../../../components/Skeleton';
import type { RootScreenProps } from '../../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import { WorkoutForm } from '../../workouts/components/builder/WorkoutForm';
import { WorkoutUnavailable } from '../../workouts/components/WorkoutUnavailable';
import type { WorkoutValues } from '../../workouts/workoutSchema';
import { editAssignment, toAssignmentContent } from '../assignmentThunks';
import { useGetClientQuery } from '../clientEndpoints';
import { indexClientExercises } from '../clientExercises';
import { QueryFallback } from '../components/QueryFallback';

interface AssignmentFormProps {
  client: ClientDetail;
  assignment: Assignment;
}

export function AssignmentEditorScreen({
  route,
}: RootScreenProps<'AssignmentEditor'>): ReactElement {
  const { clientId, workoutId } = route.params;
  const query = useGetClientQuery({ clientId });
  const client = query.currentData;
  // A refetch that is in flight when the screen opens may contain the trainer's previous edit.
  const [hasSettled, setHasSettled] = useState(false);
  if (!hasSettled && !query.isFetching) {
    setHasSettled(true);
  }

  if (!client || !hasSettled) {
    return (
      <Screen>
        <ScreenHeader leading="close" />
        <QueryFallback query={query} subject="this workout" skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }
  const assignment = client.assignments.find(({ workout }) => workout.id === workoutId);
  return assignment ? (
    <AssignmentForm client={client} assignment={assignment} />
  ) : (
    <WorkoutUnavailable />
  );
}

function AssignmentForm(props: AssignmentFormProps): ReactElement {
  // The base version must stay the one that the form was filled from, despite later refetches.
  const [{ client, assignment }] = useState(props);
  const clientName = client.summary.user.displayName;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const ownExercisesById = useAppSelector(selectExercisesById);
  const exercisesById = useMemo(
    () => new Map([...ownExercisesById, ...indexClientExercises(client.exercises)]),
    [ownExercisesById, client.exercises],
  );

  async function saveEdit(values: WorkoutValues): Promise<void> {
    const status = await dispatch(editAssignment(assignment, toAssignmentContent(values)));
    showToast(getEditToast(status, clientName));
  }

  return (
    <WorkoutForm
      heading={`For ${clientName}`}
      initialValues={assignment.workout}
      exercisesById={exercisesById}
      onSave={saveEdit}
      onSaved={() => {
        if (navigation.isFocused()) navigation.goBack();
      }}
    />
  );
}

function getEditToast(status: AssignmentEditStatus, clientName: string): ToastOptions {
  switch (status) {
    case 'applied':
    case 'replayed':
      return { message: `Workout updated for ${clientName}`, tone: 'success' };
    case 'conflict_won':
      return {
        message: `Saved. It replaced a change made while you were editing, which ${clientName} can restore.`,
      };
    case 'conflict_lost':
      return {
        message: `Your edit wasn’t applied, because this workout has a newer change. ${clientName} got your version and can restore it.`,
        tone: 'error',
      };
  }
}
