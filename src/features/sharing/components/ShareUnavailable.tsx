import type { ReactElement } from 'react';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { UnavailableState } from '../../../components/UnavailableState';

interface ShareUnavailableProps {
  title: string;
  message: string;
}

/** Replaces the composer when its subject cannot be shared. */
export function ShareUnavailable({ title, message }: ShareUnavailableProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader leading="close" />
      <UnavailableState title={title} message={message} />
    </Screen>
  );
}
