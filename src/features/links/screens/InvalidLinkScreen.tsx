import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { RootScreenProps } from '../../../navigation/types';

export function InvalidLinkScreen({ navigation }: RootScreenProps<'InvalidLink'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader />
      <EmptyState
        illustration="error"
        title="This link doesn’t work"
        message="Part of it may be missing. Ask the sender to share it again."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
