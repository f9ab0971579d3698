import type { ReactElement } from 'react';

import { Screen } from '../../../components/Screen';
import { OwnProfile } from '../components/OwnProfile';

export function OwnProfileScreen(): ReactElement {
  return (
    <Screen>
      <OwnProfile />
    </Screen>
  );
}
