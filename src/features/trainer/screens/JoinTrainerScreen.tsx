import { useState, type ReactElement } from 'react';

import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { useToast } from '../../../components/OverlayProvider';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { RootScreenProps } from '../../../navigation/types';
import { InviteCodeForm, type InvitePreview } from '../components/link/InviteCodeForm';
import { TrainerConsent } from '../components/link/TrainerConsent';

export function JoinTrainerScreen({
  navigation,
  route,
}: RootScreenProps<'JoinTrainer'>): ReactElement {
  const showToast = useToast();
  const [preview, setPreview] = useState<InvitePreview | null>(null);

  function openLibrary({ trainer }: InvitePreview): void {
    showToast({
      message: `${trainer.user.displayName} is now your trainer. Their workouts will appear here.`,
      tone: 'success',
    });
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Library' });
  }

  return (
    <Screen glow={preview ? 'accent' : undefined}>
      <ScreenHeader title="Join a trainer" />
      <ConnectionBanner isPinned detail="Connect to join a trainer." />
      {preview ? (
        <TrainerConsent
          {...preview}
          onJoined={() => openLibrary(preview)}
          onDecline={() => navigation.goBack()}
        />
      ) : (
        <InviteCodeForm linkedCode={route.params?.code} onPreview={setPreview} />
      )}
    </Screen>
  );
}
