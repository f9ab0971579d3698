import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useToast } from '../../../components/OverlayProvider';
import { useAppSelector } from '../../../store/hooks';
import { selectSyncProblemCount } from '../selectors';

/** Tells the user whenever another record fails to sync or loses a conflict. */
export function useSyncProblemToast(): void {
  const navigation = useNavigation();
  const showToast = useToast();
  const problemCount = useAppSelector(selectSyncProblemCount);
  const previousCountRef = useRef(0);

  useEffect(() => {
    if (problemCount > previousCountRef.current) {
      showToast({
        message: 'A change couldn’t be synced as it was. Nothing is lost.',
        action: { label: 'Review', onPress: () => navigation.navigate('SyncStatus') },
      });
    }
    previousCountRef.current = problemCount;
  }, [navigation, problemCount, showToast]);
}
