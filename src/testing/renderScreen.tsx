import { act, render } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createFakeServices, type FakeServices } from '../../dev/fakes/fakeServices';
import type { SyncRecord } from '../api/generated';
import { AppProviders } from '../AppProviders';
import { OverlayProvider } from '../components/OverlayProvider';
import { RootNavigator } from '../navigation/RootNavigator';
import type { RootRoutes } from '../navigation/types';
import type { UserStore } from '../store/userStore';
import { syncRecords } from '../sync/syncRecords';
import { openTestStore } from './openTestStore';

interface RenderOptions {
  services?: FakeServices;
  /** The user's records, already synced when the screen opens. */
  records?: SyncRecord[];
}

/**
 * Renders the signed-in app on fake services, with one screen open above the tabs. For a tab,
 * call `renderScreen('Tabs', { screen: 'Library' })`.
 */
export async function renderScreen<Name extends keyof RootRoutes>(
  name: Name,
  params: RootRoutes[Name],
  { services = createFakeServices(), records = [] }: RenderOptions = {},
): Promise<{ services: FakeServices; store: UserStore }> {
  records.forEach((record) => services.api.storeRecord(record));
  const store = await openTestStore(services);
  await store.dispatch(syncRecords());

  const routes = name === 'Tabs' ? [{ name, params }] : [{ name: 'Tabs' }, { name, params }];
  render(
    <AppProviders services={services}>
      <Provider store={store}>
        <OverlayProvider>
          <RootNavigator initialState={{ routes }} />
        </OverlayProvider>
      </Provider>
    </AppProviders>,
  );
  await act(async () => store.startBackgroundTasks());
  return { services, store };
}
