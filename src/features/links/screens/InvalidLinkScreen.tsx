import type { ReactElement } from 'react';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { UnavailableState } from '../../../components/UnavailableState';

export function InvalidLinkScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader />
      <UnavailableState
        illustration="error"
        title="This link doesn’t work"
        message="Part of it may be missing. Ask the sender to share it again."
      />
    </Screen>
  );
}
