import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '../../../components/Button';
import { useAppSelector } from '../../../store/hooks';
import { selectAccount } from '../../account/accountSlice';
import { useGetOwnTrainerQuery } from '../linkEndpoints';

interface TrainerProfileButtonProps {
  style?: StyleProp<ViewStyle>;
}

/** Opens the hub, or the viewer's trainer if the viewer is only a client. */
export function TrainerProfileButton({ style }: TrainerProfileButtonProps): ReactElement {
  const navigation = useNavigation();
  const { isTrainer } = useAppSelector(selectAccount);
  const { data } = useGetOwnTrainerQuery();
  const isOnlyClient = !isTrainer && Boolean(data?.link);
  return (
    <Button
      label={isOnlyClient ? 'Your trainer' : 'Trainer hub'}
      variant="secondary"
      size="medium"
      onPress={() => navigation.navigate(isOnlyClient ? 'OwnTrainer' : 'TrainerHub')}
      style={style}
    />
  );
}
