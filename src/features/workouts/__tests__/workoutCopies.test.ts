import { createFakeServices } from '../../../../dev/fakes/fakeServices';
import { saveRecord } from '../../../sync/editRecords';
import { openTestStore } from '../../../testing/openTestStore';
import { buildWorkout } from '../../../testing/recordBuilders';
import { saveWorkoutCopy } from '../workoutCopies';

const SOURCE_ID = '00000000-0000-7000-8000-0000000000aa';

test('the deletion of a previous copy is pushed before the save request', async () => {
  const services = createFakeServices();
  const store = await openTestStore(services);
  const deletedCopy = buildWorkout({ sourceWorkoutId: SOURCE_ID, deleted: true });
  await store.dispatch(saveRecord({ kind: 'workout', data: deletedCopy }));
  let pushCountAtSave = 0;
  services.api.setRoute('post', '/workouts/{id}/save', () => {
    pushCountAtSave = services.api.listRequests('post', '/sync').length;
    const data = buildWorkout({ sourceWorkoutId: SOURCE_ID });
    return { workoutId: data.id, records: [services.api.storeRecord({ kind: 'workout', data })] };
  });

  await store.dispatch(saveWorkoutCopy({ workoutId: SOURCE_ID }));

  expect(pushCountAtSave).toBe(1);
});
