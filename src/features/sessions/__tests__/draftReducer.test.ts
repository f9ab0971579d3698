import type { WeightUnit } from '../../../api/generated';
import { buildPlannedExercise, buildSessionPlan } from '../../../testing/sessionPlans';
import { draftActions, draftReducer, type DraftAction } from '../draft/draftReducer';
import { createDraftFromPlan, type PlannedSet } from '../draft/sessionPlan';
import type { SetField } from '../draft/setFields';

/** Applies `actions` to one exercise with the id "exercise", whose sets have the ids "1", "2"… */
function applyActions(sets: Partial<PlannedSet>[], ...actions: DraftAction[]) {
  const ids = ['session', 'exercise', ...sets.map((_, index) => String(index + 1))];
  const plan = buildSessionPlan([buildPlannedExercise('Bench Press', sets)]);
  const draft = createDraftFromPlan(plan, new Date(), () => ids.shift() ?? '');
  return actions.reduce(draftReducer, draft).exercises.flatMap((exercise) => exercise.sets);
}

function editField(setId: string, field: SetField, text: string, unit: WeightUnit = 'kg') {
  return draftActions.setFieldEdited({ setId, field, text, unit });
}

describe('typed values', () => {
  test.each(['42,5', '42.5', ' 42.50 '])('a weight typed as "%s" is 42.5', (text) => {
    expect(applyActions([{}], editField('1', 'weight', text))).toMatchObject([{ weightKg: 42.5 }]);
  });

  test('a weight typed in lb is stored in kg with its unit', () => {
    expect(applyActions([{}], editField('1', 'weight', '45', 'lb'))).toMatchObject([
      { weightKg: 20.4117, enteredUnit: 'lb' },
    ]);
  });

  test('a prefilled weight keeps its kg value when only the reps are typed in lb', () => {
    expect(applyActions([{}], editField('1', 'reps', '6', 'lb'))).toMatchObject([
      { weightKg: 100, enteredUnit: 'kg', reps: 6 },
    ]);
  });

  test.each([
    ['45', 45],
    ['90', 90],
    ['130', 90],
    ['25:00', 1500],
    ['10500', 3900],
  ])('a time typed as "%s" is %i seconds', (text, durationSec) => {
    expect(applyActions([{}], editField('1', 'duration', text))).toMatchObject([{ durationSec }]);
  });

  test('invalid text is kept with its message', () => {
    expect(applyActions([{}], editField('1', 'reps', '303'))[0]?.invalidInputs).toEqual([
      { field: 'reps', text: '303', message: 'Enter between 1 and 100 reps.' },
    ]);
  });

  test('valid text clears the invalid text of its field', () => {
    const sets = applyActions([{}], editField('1', 'reps', '303'), editField('1', 'reps', '30'));

    expect(sets).toMatchObject([{ reps: 30, invalidInputs: [] }]);
  });
});

describe('a changed weight', () => {
  function listWeights(sets: Partial<PlannedSet>[], ...actions: DraftAction[]) {
    return applyActions(sets, ...actions).map((set) => set.weightKg);
  }

  test('carries to the untouched sets below it', () => {
    expect(listWeights([{}, {}, {}], editField('2', 'weight', '105'))).toEqual([100, 105, 105]);
  });

  test('does not replace a typed weight', () => {
    const actions = [editField('2', 'weight', '90'), editField('1', 'weight', '105')];

    expect(listWeights([{}, {}], ...actions)).toEqual([105, 90]);
  });

  test('does not change a done set', () => {
    const completion = draftActions.setChanged({ setId: '2', changes: { done: true } });

    expect(listWeights([{}, {}], completion, editField('1', 'weight', '105'))).toEqual([105, 100]);
  });

  test('does not carry from a warm-up', () => {
    expect(listWeights([{ setType: 'warmup' }, {}], editField('1', 'weight', '60'))).toEqual([
      60, 100,
    ]);
  });

  test('does not carry to a drop set', () => {
    const sets: Partial<PlannedSet>[] = [{}, { setType: 'drop', weightKg: 70 }];

    expect(listWeights(sets, editField('1', 'weight', '105'))).toEqual([105, 70]);
  });
});

describe('the list of sets', () => {
  const addition = draftActions.setAdded({ sessionExerciseId: 'exercise', setId: 'new' });
  const warmupAddition = draftActions.warmupSetAdded({
    sessionExerciseId: 'exercise',
    setId: 'new',
  });

  test('an added set has the values of the last one', () => {
    expect(applyActions([{}, { weightKg: 90, reps: 8 }], addition)[2]).toMatchObject({
      id: 'new',
      weightKg: 90,
      reps: 8,
      done: false,
    });
  });

  test('the first warm-up is inserted first, without a weight', () => {
    expect(applyActions([{}], warmupAddition)).toMatchObject([
      { id: 'new', setType: 'warmup', weightKg: null },
      { id: '1' },
    ]);
  });

  test('a further warm-up repeats the last one', () => {
    const sets = applyActions([{ setType: 'warmup', weightKg: 60 }, {}], warmupAddition);

    expect(sets[1]).toMatchObject({ id: 'new', setType: 'warmup', weightKg: 60 });
  });

  test('a set is not inserted twice', () => {
    const set = applyActions([{}])[0]!;
    const insertion = draftActions.setInserted({ sessionExerciseId: 'exercise', set, index: 0 });

    expect(applyActions([{}], insertion)).toHaveLength(1);
  });

  test('an exercise holds at most 20 sets', () => {
    expect(applyActions(Array(20).fill({}), addition)).toHaveLength(20);
  });

  test('an exercise keeps its last set', () => {
    expect(applyActions([{}], draftActions.setRemoved({ setId: '1' }))).toHaveLength(1);
  });

  test('a set can be moved', () => {
    const sets = applyActions([{}, {}, {}], draftActions.setMoved({ setId: '3', toIndex: 1 }));

    expect(sets.map((set) => set.id)).toEqual(['1', '3', '2']);
  });
});
