import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '../../../components/IconButton';
import { useActionMenu } from '../../../components/OverlayProvider';
import { useSafetyActions } from '../hooks/useSafetyActions';
import type { ReportSubject } from '../reportSubject';

interface SafetyMenuButtonProps extends ReportSubject {
  title: string;
}

/** A header button that offers Report and Block. A block closes the screen. */
export function SafetyMenuButton({
  title,
  ...subject
}: SafetyMenuButtonProps): ReactElement | null {
  const navigation = useNavigation();
  const showActionMenu = useActionMenu();
  const actions = useSafetyActions(subject, () => navigation.goBack());
  if (actions.length === 0) {
    return null;
  }
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="More options"
      onPress={() => showActionMenu({ title, actions })}
    />
  );
}
