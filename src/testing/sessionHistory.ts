import { createFakeServices, type FakeServices } from '../../dev/fakes/fakeServices';
import type { Session, SetLog } from '../api/generated';
import { buildSession, buildSessionExercise, buildSetLog, getCatalogueId } from './recordBuilders';

/** Returns fake services whose clock is fixed at Friday 8 January 2027, 18:00 local time. */
export function createFixedDateServices(): FakeServices {
  return { ...createFakeServices(), getCurrentTime: () => new Date(2027, 0, 8, 18) };
}

/** Builds the record of a session that starts at 12:00 UTC on `date` and has one set. */
export function buildSingleSetRecord(
  date: string,
  set: Partial<SetLog> = {},
  exerciseName: string = 'Bench Press',
): { kind: 'session'; data: Session } {
  const exercises = [
    buildSessionExercise({ exerciseId: getCatalogueId(exerciseName), sets: [buildSetLog(set)] }),
  ];
  return { kind: 'session', data: buildSession({ startedAt: `${date}T12:00:00.000Z`, exercises }) };
}
