import type { ReactElement } from 'react';

import { Screen } from '../../../components/Screen';
import { TabHeader } from '../../../components/TabHeader';

export function ProgressScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Progress" />
    </Screen>
  );
}
