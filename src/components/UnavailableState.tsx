import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import type { IllustrationName } from './Illustration';

interface UnavailableStateProps {
  illustration?: IllustrationName;
  title: string;
  message: string;
}

/** Replaces content that is deleted, hidden or not found, and leads back to the previous screen. */
export function UnavailableState({
  illustration = 'hidden',
  title,
  message,
}: UnavailableStateProps): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={illustration}
      title={title}
      message={message}
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
}
