import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { RootScreenProps } from '../../../navigation/types';
import { useToday } from '../../../services/useToday';
import { useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { selectAccount } from '../../account/accountSlice';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import { selectExerciseHistory } from '../../exercises/historySelectors';
import { GraphRangeControl } from '../../progress/components/GraphRangeControl';
import { getDefaultRange } from '../../progress/graphAxes';
import { buildCardContent, type CardContent } from '../cardContent';
import { CardActions } from '../components/CardActions';
import { GraphCard } from '../components/GraphCard';

const MAX_PREVIEW_SIZE = 420;
const BORDER_WIDTH = 1;

export function ShareGraphScreen({ route }: RootScreenProps<'ShareGraph'>): ReactElement {
  const { exerciseId } = route.params;
  const today = useToday();
  const account = useAppSelector(selectAccount);
  const exercise = useAppSelector(selectExercisesById).get(exerciseId);
  const entries = useAppSelector(selectExerciseHistory).get(exerciseId);
  const [range, setRange] = useState(route.params.range ?? getDefaultRange(entries ?? [], today));
  const content = useMemo(
    () =>
      exercise && entries ? buildCardContent({ exercise, entries, range, account, today }) : null,
    [exercise, entries, range, account, today],
  );

  return (
    <Screen>
      <ScreenHeader title="Share graph" leading="close" />
      <ScrollView contentContainerStyle={styles.content}>
        <CardPreview content={content} />
        <GraphRangeControl value={range} onChange={setRange} />
      </ScrollView>
      <CardActions exerciseId={exerciseId} content={content} />
    </Screen>
  );
}

function CardPreview({ content }: { content: CardContent | null }): ReactElement {
  const { width } = useWindowDimensions();
  const size = Math.min(MAX_PREVIEW_SIZE, width - 2 * spacing.screen);
  if (content === null) {
    return (
      <View style={{ minHeight: size }}>
        <EmptyState
          illustration="progress"
          title="Nothing in this period"
          message="Choose a period in which you logged this exercise."
        />
      </View>
    );
  }
  return (
    <Card
      accessible
      role="img"
      aria-label={content.description}
      padding="none"
      style={styles.preview}
    >
      <GraphCard content={content} size={size - 2 * BORDER_WIDTH} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  preview: { alignSelf: 'center', borderWidth: BORDER_WIDTH },
});
