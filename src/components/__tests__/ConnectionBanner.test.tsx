import { act, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { ServicesContext } from '../../services/ServicesContext';
import { ConnectionBanner } from '../ConnectionBanner';

function renderBanner(banner: ReactElement) {
  const services = createFakeServices();
  render(<ServicesContext value={services}>{banner}</ServicesContext>);
  return services;
}

describe('ConnectionBanner', () => {
  it('renders nothing while the device is online', () => {
    renderBanner(<ConnectionBanner />);

    expect(screen.toJSON()).toBeNull();
  });

  it('appears when the device goes offline', () => {
    const { network } = renderBanner(<ConnectionBanner detail="Connect to save." />);

    act(() => network.setOnline(false));

    expect(screen.getByText('You’re offline. Connect to save.')).toBeOnTheScreen();
  });

  it('names the server as the cause of a failed request while the device is online', () => {
    renderBanner(<ConnectionBanner hasFailedRequest />);

    expect(screen.getByText('Can’t reach Knurl. This may be out of date.')).toBeOnTheScreen();
  });
});
