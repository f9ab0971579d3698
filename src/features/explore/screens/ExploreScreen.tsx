import type { ReactElement } from 'react';

import { Screen } from '../../../components/Screen';
import { TabHeader } from '../../../components/TabHeader';

export function ExploreScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Explore" />
    </Screen>
  );
}
