import { useState, type ReactElement } from 'react';

import type { FeedScope } from '../../../api/generated';
import { Screen } from '../../../components/Screen';
import { ScreenToolbar } from '../../../components/ScreenToolbar';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TabHeader } from '../../../components/TabHeader';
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
      <ScreenToolbar>
        <SegmentedControl
          label="Show posts from"
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={setScope}
        />
      </ScreenToolbar>
      <FeedList key={scope} scope={scope} />
    </Screen>
  );
}
