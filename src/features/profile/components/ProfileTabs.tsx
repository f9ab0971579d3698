import { type ComponentType, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { spacing } from '../../../theme';

export interface ProfileTabProps {
  userId: string;
  /** The profile and the tab control. Pass it to the tab's list as `ListHeaderComponent`. */
  header: ReactElement;
  /** Refetches the data of `header`. Call it on pull to refresh. */
  refreshHeader: () => Promise<unknown>;
}

interface ProfileTab {
  label: string;
  List: ComponentType<ProfileTabProps>;
}

interface ProfileTabsProps extends Omit<ProfileTabProps, 'header'> {
  tabs: readonly [ProfileTab, ...ProfileTab[]];
  /** The content above the tab control. */
  children: ReactNode;
}

/** The scrolling area of a profile. Each tab is a virtualized list that includes the header. */
export function ProfileTabs({ tabs, children, ...tabProps }: ProfileTabsProps): ReactElement {
  const [tabIndex, setTabIndex] = useState(0);
  const { List } = tabs[tabIndex] ?? tabs[0];
  const header = (
    <View style={styles.header}>
      {children}
      <SegmentedControl
        label="Profile section"
        options={tabs.map(({ label }, index) => ({ label, value: index }))}
        value={tabIndex}
        onChange={setTabIndex}
      />
    </View>
  );
  return <List {...tabProps} header={header} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.md },
});
