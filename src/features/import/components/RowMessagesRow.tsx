import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { BottomSheet } from '../../../components/BottomSheet';
import type { IconName } from '../../../components/Icon';
import { SettingsRow } from '../../../components/SettingsRow';
import { spacing } from '../../../theme';
import type { RowMessage } from '../parser/types';

interface RowMessagesRowProps {
  icon: IconName;
  label: string;
  messages: readonly RowMessage[];
}

/** A row that opens the list of `messages` in a sheet. */
export function RowMessagesRow({ icon, label, messages }: RowMessagesRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon={icon}
        label={label}
        description="See which and why"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        isScrollable={false}
        title={label}
        onClose={() => setIsOpen(false)}
      >
        <FlatList
          data={messages}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <SettingsRow label={`Line ${item.lineNumber}`} description={item.reason} />
          )}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
});
