import { useNavigation } from '@react-navigation/native';

import type { MenuAction } from '../../../components/overlays/OverlayContext';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../account/accountSlice';
import { REPORT_TITLES, type ReportSubject } from '../reportSubject';
import { useBlockUser } from './useBlockUser';

/** Returns the Report and Block items of a menu, or none if `subject` is the viewer's own. */
export function useSafetyActions(subject: ReportSubject, onBlocked?: () => void): MenuAction[] {
  const navigation = useNavigation();
  const viewerId = useAppSelector(selectUserId);
  const confirmBlock = useBlockUser(subject.user, onBlocked);
  if (subject.user.id === viewerId) {
    return [];
  }
  return [
    {
      label: REPORT_TITLES[subject.target],
      icon: 'flag-outline',
      onPress: () => navigation.navigate('Report', subject),
    },
    {
      label: `Block @${subject.user.handle}`,
      icon: 'ban-outline',
      isDestructive: true,
      onPress: confirmBlock,
    },
  ];
}
