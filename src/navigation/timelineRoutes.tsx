import type { GraphRange, GraphSummary } from '../api/generated';
import { PostGraphScreen } from '../features/graphSharing/screens/PostGraphScreen';
import { ShareGraphScreen } from '../features/graphSharing/screens/ShareGraphScreen';
import { BodyEntryEditorScreen } from '../features/timeline/screens/BodyEntryEditorScreen';
import { PhotoComparisonScreen } from '../features/timeline/screens/PhotoComparisonScreen';
import { ShareBodyEntryScreen } from '../features/timeline/screens/ShareBodyEntryScreen';
import { RootStack } from './RootStack';

export type TimelineRoutes = {
  /** Creates an entry if `entryId` is omitted. */
  BodyEntryEditor: { entryId?: string };
  /** Starts with the photo of `entryId`, or else the oldest, beside the newest. */
  PhotoComparison: { entryId?: string };
  ShareBodyEntry: { entryId: string };
  /** A null `range` selects the graph's default. */
  ShareGraph: { exerciseId: string; range: GraphRange | null };
  /** `mediaId` is the queued image of the graph. */
  PostGraph: { exerciseId: string; mediaId: string; graph: GraphSummary };
};

export const timelineScreens = (
  <RootStack.Group>
    <RootStack.Screen name="BodyEntryEditor" component={BodyEntryEditorScreen} />
    <RootStack.Screen name="PhotoComparison" component={PhotoComparisonScreen} />
    <RootStack.Screen name="ShareBodyEntry" component={ShareBodyEntryScreen} />
    <RootStack.Screen name="ShareGraph" component={ShareGraphScreen} />
    <RootStack.Screen name="PostGraph" component={PostGraphScreen} />
  </RootStack.Group>
);
