import type { ReactElement } from 'react';

import { Screen } from '../../../components/Screen';
import { TabHeader } from '../../../components/TabHeader';

export function OwnProfileScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Profile" />
    </Screen>
  );
}
