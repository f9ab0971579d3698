import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { hasErrorCode, hasErrorStatus, NetworkError } from '../../../api/ApiError';
import { getErrorMessage } from '../../../api/errorMessages';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { KnurlMark } from '../../../components/KnurlMark';
import { useToast } from '../../../components/OverlayProvider';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';
import { SignInArtwork } from '../components/SignInArtwork';
import { signIn, type SignOutReason } from '../credentials';

const NEW_USER_NOTICE = 'New here? Signing in creates your account.';

const NOTICES: Record<SignOutReason, string> = {
  requested: NEW_USER_NOTICE,
  token_rejected: 'You were signed out. Anything that hadn’t synced is still on this phone.',
  account_deleted: 'Your account was deleted, and its data was removed from this phone.',
};

interface SignInScreenProps {
  signOutReason: SignOutReason | null;
  onSignedIn: () => void;
}

export function SignInScreen({ signOutReason, onSignedIn }: SignInScreenProps): ReactElement {
  const services = useServices();
  const showToast = useToast();
  const [isSigningIn, setIsSigningIn] = useState(false);

  async function handleSignIn(): Promise<void> {
    setIsSigningIn(true);
    try {
      if ((await signIn(services)) === 'signed_in') {
        onSignedIn();
      }
    } catch (error) {
      const action = { label: 'Retry', onPress: handleSignIn };
      showToast({ message: getSignInErrorMessage(error), tone: 'error', action });
    } finally {
      setIsSigningIn(false);
    }
  }

  return (
    <Screen glow="accent">
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <View style={styles.logo}>
          <KnurlMark size={36} />
          <AppText variant="title">Knurl</AppText>
        </View>
        <SignInArtwork />
        <AppText role="heading" variant="largeTitle">
          {'Log every set.\nSee every gain.'}
        </AppText>
        <AppText tone="secondary">
          Build workouts, train without a signal, and see how your friends lift.
        </AppText>
      </ScrollView>
      <ScreenFooter>
        <Button label="Sign in" isLoading={isSigningIn} onPress={handleSignIn} />
        <AppText variant="caption" tone="secondary" align="center">
          {signOutReason === null ? NEW_USER_NOTICE : NOTICES[signOutReason]}
        </AppText>
      </ScreenFooter>
    </Screen>
  );
}

function getSignInErrorMessage(error: unknown): string {
  if (hasErrorCode(error, 'account_deleted')) {
    return 'This account is being deleted. You can start a new one once that’s done, within 30 days.';
  }
  if (hasErrorCode(error, 'account_suspended')) {
    return 'This account has been suspended by a moderator.';
  }
  if (error instanceof NetworkError || hasErrorStatus(error, 429)) {
    return getErrorMessage(error);
  }
  return 'Couldn’t sign you in. Please try again.';
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.screen },
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
