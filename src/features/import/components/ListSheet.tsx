import { Fragment, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { SettingsCard } from '../../../components/SettingsCard';
import { spacing } from '../../../theme';

/** A longer list is virtualized, which requires a sheet of full height. */
const MAX_COMPACT_ITEM_COUNT = 20;

interface ListSheetProps<Item> {
  title: string;
  explanation: string;
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  onClose: () => void;
}

/** Render it outside any other list: a nested FlatList does not scroll. */
export function ListSheet<Item>({
  title,
  explanation,
  items,
  renderRow,
  onClose,
}: ListSheetProps<Item>): ReactElement {
  const sheetProps = { title, onClose, footer: <Button label="Done" onPress={onClose} /> };
  const header = <AppText tone="secondary">{explanation}</AppText>;

  if (items.length > MAX_COMPACT_ITEM_COUNT) {
    return (
      <BottomSheet {...sheetProps} isScrollable={false}>
        <FlatList
          data={items}
          contentContainerStyle={styles.list}
          ListHeaderComponent={header}
          renderItem={({ item }) => renderRow(item)}
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet {...sheetProps}>
      {header}
      <SettingsCard>
        {items.map((item, index) => (
          <Fragment key={index}>{renderRow(item)}</Fragment>
        ))}
      </SettingsCard>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
});
