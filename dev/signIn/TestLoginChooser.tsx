import { type ReactElement, useEffect, useState } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { SettingsCard } from '../../src/components/SettingsCard';
import { SettingsRow } from '../../src/components/SettingsRow';
import { TextField } from '../../src/components/TextField';
import { colors, spacing } from '../../src/theme';
import { TEST_LOGINS } from './testLogins';
import type { TestSignInService } from './TestSignInService';

interface TestLoginChooserProps {
  signIn: TestSignInService;
}

/** Takes the place of the sign-in provider's page. */
export function TestLoginChooser({ signIn }: TestLoginChooserProps): ReactElement {
  const [prompt, setPrompt] = useState<{ resolve: (subject: string | null) => void } | null>(null);
  const [loginName, setLoginName] = useState('');

  useEffect(() => {
    signIn.setLoginPrompt(() => new Promise((resolve) => setPrompt({ resolve })));
  }, [signIn]);

  function chooseLogin(subject: string | null): void {
    prompt?.resolve(subject);
    setPrompt(null);
  }

  return (
    <Modal visible={prompt !== null} onRequestClose={() => chooseLogin(null)}>
      <ScrollView
        style={styles.screen}
        contentContainerStyle={styles.content}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
      >
        <AppText role="heading" variant="title">
          Choose a test login
        </AppText>
        <SettingsCard>
          {TEST_LOGINS.map(({ label, description, getSubject }) => (
            <SettingsRow
              key={label}
              label={label}
              description={description}
              onPress={() => chooseLogin(getSubject())}
            />
          ))}
        </SettingsCard>
        <TextField
          label="Login name"
          hint="The same name signs in to the same account on any device."
          autoCapitalize="none"
          autoCorrect={false}
          value={loginName}
          onChangeText={setLoginName}
        />
        <Button
          label="Use this login"
          isDisabled={loginName.trim() === ''}
          onPress={() => chooseLogin(loginName.trim())}
        />
        <Button label="Cancel" variant="secondary" onPress={() => chooseLogin(null)} />
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingVertical: 2 * spacing.xxl,
  },
});
