import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FeedScope } from '../../../api/generated';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TabHeader } from '../../../components/TabHeader';
import { spacing } from '../../../theme';
import { ActivityButton } from '../../activity/components/ActivityButton';
import { FeedList } from '../components/FeedList';

const SCOPE_OPTIONS = [
  { value: 'following', label: 'Following' },
  { value: 'latest', label: 'Latest' },
] as const;

export function FeedScreen(): ReactElement {
  const [scope, setScope] = useState<FeedScope>('following');
  return (
    <Screen>
      <TabHeader title="Feed" actions={<ActivityButton />} />
      <View style={styles.scope}>
        <SegmentedControl
          label="Show posts from"
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={setScope}
        />
      </View>
      <FeedList key={scope} scope={scope} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scope: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
