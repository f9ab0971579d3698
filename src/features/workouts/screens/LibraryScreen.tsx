import type { ReactElement } from 'react';

import { Screen } from '../../../components/Screen';
import { TabHeader } from '../../../components/TabHeader';

export function LibraryScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Library" />
    </Screen>
  );
}
