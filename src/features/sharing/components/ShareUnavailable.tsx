import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

interface ShareUnavailableProps {
  title: string;
  message: string;
}

/** Replaces the composer when its subject cannot be shared. */
export function ShareUnavailable({ title, message }: ShareUnavailableProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader leading="close" />
      <EmptyState
        illustration="hidden"
        title={title}
        message={message}
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
