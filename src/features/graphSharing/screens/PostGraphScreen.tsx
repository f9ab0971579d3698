import type { ReactElement } from 'react';

import type { RootScreenProps } from '../../../navigation/types';
import { PostComposer } from '../../sharing/components/PostComposer';

export function PostGraphScreen({ route }: RootScreenProps<'PostGraph'>): ReactElement {
  const { exerciseId, mediaId, graph } = route.params;
  return (
    <PostComposer
      heading="Post graph"
      draft={{ type: 'graph', refId: exerciseId, visibility: 'public', mediaId, graph }}
      audienceHint="The post shows this picture. Your sessions stay private."
    />
  );
}
