import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { FormScrollView } from '../../../components/FormScrollView';
import { FormTextField } from '../../../components/FormTextField';
import { useConfirmation, useToast } from '../../../components/OverlayProvider';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation';
import { bioSchema } from '../../../domain/textSchemas';
import type { RootScreenProps } from '../../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectAccount } from '../../account/accountSlice';
import { disableTrainerMode, enableTrainerMode } from '../trainerModeThunks';

const formSchema = v.object({ bio: bioSchema });

export function TrainerModeScreen({ navigation }: RootScreenProps<'TrainerMode'>): ReactElement {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { isTrainer, trainerBio } = useAppSelector(selectAccount);
  const form = useForm({
    resolver: standardSchemaResolver(formSchema),
    mode: 'onChange',
    defaultValues: { bio: trainerBio ?? '' },
  });
  const markAsSaved = useDiscardConfirmation(form.formState.isDirty);

  async function submitValues({ bio }: v.InferOutput<typeof formSchema>): Promise<void> {
    await dispatch(enableTrainerMode(bio));
    markAsSaved();
    if (!navigation.isFocused()) return;
    if (isTrainer) {
      showToast({ message: 'Bio saved', tone: 'success' });
      navigation.goBack();
    } else {
      // If the hub is not in the stack, it replaces this screen.
      navigation.popTo('TrainerHub');
    }
  }

  const [saveBio, isSaving] = useAsyncAction(() => form.handleSubmit(submitValues)());

  const [confirmDisabling] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Turn off trainer mode?',
      message:
        'This ends the link with every client, revokes your invite codes and removes your bio. Clients keep the workouts you assigned.',
      confirmLabel: 'Turn off',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(disableTrainerMode());
    showToast({ message: 'Trainer mode is off' });
    markAsSaved();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen>
      <ScreenHeader title="Trainer mode" />
      <ConnectionBanner isPinned detail="Connect to change trainer mode." />
      <FormScrollView>
        <AppText tone="secondary">
          As a trainer you invite clients, assign them workouts and follow their training. Your own
          training stays as it is.
        </AppText>
        <FormTextField
          control={form.control}
          name="bio"
          label="Bio"
          placeholder="Your experience, qualifications and how you coach"
          hint="Shown on your profile, and to clients before they join."
          multiline
        />
        {isTrainer && (
          <SettingsCard footer="Ends the link with every client.">
            <SettingsRow
              icon="power-outline"
              label="Turn off trainer mode"
              isDestructive
              onPress={confirmDisabling}
            />
          </SettingsCard>
        )}
      </FormScrollView>
      <ScreenFooter>
        <Button
          label={isTrainer ? 'Save bio' : 'Turn on trainer mode'}
          isLoading={isSaving}
          onPress={saveBio}
        />
      </ScreenFooter>
    </Screen>
  );
}
