import { FAKE_USER_ID } from '../../../../dev/fakes/api/FakeApi';
import { createFakeServices } from '../../../../dev/fakes/fakeServices';
import { openTestStore } from '../../../testing/openTestStore';

test('the stored Following page is read before the first screen', async () => {
  const services = createFakeServices();
  const multiGet = jest.spyOn(services.storage, 'multiGet');

  await openTestStore(services);

  expect(multiGet).toHaveBeenCalledWith([`${FAKE_USER_ID}/cache/feed/following`]);
});
