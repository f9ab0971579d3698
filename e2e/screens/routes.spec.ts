import { expect, type Page, test } from '@playwright/test';

import { SCENARIOS_BY_FEATURE } from './catalogue';
import { readDataSet } from './data/dataSet';
import { createUnsentRecords } from './data/unsyncedDataSet';
import { performActions } from './support/actions';
import { launchApp } from './support/launchApp';
import { closeRoute, openRoute, TAB_NAMES, waitForNavigator } from './support/navigation';
import {
  type Scenario,
  STATE_NAMES,
  type StateName,
  USER_ROLES,
  type UserRole,
} from './support/scenario';
import { ScreenRecorder } from './support/ScreenRecorder';
import { configurePage } from './support/states';

const NAME_PATTERN = new RegExp(process.env.SCREENSHOT_PATTERN ?? '');

/** `name` has the form `workouts/WorkoutDetail-menu-loaded`. */
type NamedScenario = Scenario & { name: string };

function listScenarios(state: StateName, role: UserRole): NamedScenario[] {
  return Object.entries(SCENARIOS_BY_FEATURE)
    .flatMap(([feature, scenarios]) =>
      scenarios.map((scenario) => {
        const fileStem = [scenario.route, scenario.variant, state].filter(Boolean).join('-');
        return { role: 'lifter' as const, ...scenario, name: `${feature}/${fileStem}` };
      }),
    )
    .filter((scenario) => scenario.role === role && scenario.states.includes(state))
    .filter(({ name }) => NAME_PATTERN.test(name));
}

async function waitForState(page: Page, recorder: ScreenRecorder, state: StateName): Promise<void> {
  if (state !== 'loading') {
    await recorder.waitUntilLoaded();
  }
  if (state === 'unsynced') {
    // The toast about sync problems appears each time the tabs mount, and covers the labels.
    await page.getByRole('button', { name: 'Review' }).waitFor({ state: 'hidden' });
  }
}

async function captureScenario(
  page: Page,
  recorder: ScreenRecorder,
  scenario: NamedScenario,
  state: StateName,
): Promise<void> {
  const { ids } = readDataSet(state);
  await page.context().setOffline(false);
  await closeRoute(page);
  await scenario.prepareApp?.(page, ids);
  await openRoute(page, scenario.route, scenario.getParams?.(ids));
  await waitForState(page, recorder, state);
  await page.context().setOffline(state === 'offline');
  await performActions(page, scenario.actions ?? []);
  await waitForState(page, recorder, state);
  await recorder.captureScreen(scenario.name);
}

// Launching the app is slow, so all scenarios of a state and role share one page.
for (const state of STATE_NAMES) {
  for (const role of USER_ROLES) {
    const scenarios = listScenarios(state, role);
    if (scenarios.length === 0) continue;

    test(`the ${role}’s screens in the ${state} state`, async ({ page }) => {
      const { loginNames, ids } = readDataSet(state);
      const recorder = new ScreenRecorder(page);
      await configurePage(page, state);
      await launchApp(page, loginNames[role]);
      await waitForNavigator(page);
      await waitForState(page, recorder, state);
      if (state === 'unsynced') await createUnsentRecords(page, ids);

      for (const scenario of scenarios) {
        await test.step(scenario.name, () =>
          expect
            .soft(captureScenario(page, recorder, scenario, state), scenario.name)
            .resolves.toBeUndefined(),
        );
      }
    });
  }
}

test('every route has a scenario', async ({ page }) => {
  await launchApp(page, readDataSet('empty').loginNames.lifter);
  await waitForNavigator(page);

  const stackNames = await page.evaluate(
    () => window.navigationRef.getRootState()?.routeNames ?? [],
  );

  const scenarioRoutes = Object.values(SCENARIOS_BY_FEATURE)
    .flat()
    .map(({ route }) => route);
  expect(new Set(['Tabs', ...scenarioRoutes])).toEqual(new Set([...stackNames, ...TAB_NAMES]));
});
