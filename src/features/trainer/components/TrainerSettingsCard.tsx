import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { useAppSelector } from '../../../store/hooks';
import { selectAccount } from '../../account/accountSlice';
import { useGetOwnTrainerQuery } from '../linkEndpoints';

export function TrainerSettingsCard(): ReactElement {
  const navigation = useNavigation();
  const { isTrainer } = useAppSelector(selectAccount);
  const link = useGetOwnTrainerQuery().data?.link;
  return (
    <SettingsCard title="Personal training">
      {link === null ? (
        <SettingsRow
          icon="person-add-outline"
          label="Join a trainer"
          onPress={() => navigation.navigate('JoinTrainer')}
        />
      ) : (
        <SettingsRow
          icon="person-outline"
          label="Your trainer"
          description={link?.trainer.user.displayName}
          onPress={() => navigation.navigate('OwnTrainer')}
        />
      )}
      <SettingsRow
        icon="ribbon-outline"
        label="Trainer mode"
        value={isTrainer ? 'On' : 'Off'}
        onPress={() => navigation.navigate('TrainerMode')}
      />
    </SettingsCard>
  );
}
