import type { ReactElement } from 'react';

import { Screen } from '../../../components/Screen';
import { TabHeader } from '../../../components/TabHeader';

export function FeedScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Feed" />
    </Screen>
  );
}
