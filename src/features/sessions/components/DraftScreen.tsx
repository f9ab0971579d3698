import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardToolbar, useKeyboardState } from 'react-native-keyboard-controller';

import { Screen } from '../../../components/Screen';

/** A screen with Previous, Next and Done above the keyboard, because the decimal pad has none. */
export function DraftScreen({ children }: PropsWithChildren): ReactElement {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <View style={styles.container}>
      <Screen>{children}</Screen>
      <KeyboardToolbar aria-hidden={!isKeyboardVisible}>
        <KeyboardToolbar.Prev />
        <KeyboardToolbar.Next />
        <KeyboardToolbar.Done />
      </KeyboardToolbar>
    </View>
  );
}

const styles = StyleSheet.create({
  // The closed toolbar is positioned below the bottom edge.
  container: { flex: 1, overflow: 'hidden' },
});
