import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { FormScrollView } from '../../../../components/FormScrollView';
import { Screen } from '../../../../components/Screen';
import { ScreenFooter } from '../../../../components/ScreenFooter';
import { ScreenHeader } from '../../../../components/ScreenHeader';

/** The Trainer hub of a user whose trainer mode is off. */
export function TrainerIntroduction(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen glow="accent">
      <ScreenHeader />
      <FormScrollView>
        <EmptyState
          illustration="trainer"
          title="Coach your clients in Knurl"
          message="Assign workouts, see who trained and who didn’t, and give feedback on every session."
        />
      </FormScrollView>
      <ScreenFooter>
        <Button label="Become a trainer" onPress={() => navigation.navigate('TrainerMode')} />
        <Button
          label="Join a trainer"
          variant="secondary"
          onPress={() => navigation.navigate('JoinTrainer')}
        />
      </ScreenFooter>
    </Screen>
  );
}
