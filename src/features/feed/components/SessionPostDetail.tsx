import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PostDetail, SessionContent } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { SectionHeader } from '../../../components/SectionHeader';
import { getTitleVariant } from '../../../components/titleVariant';
import { useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { selectWeightUnit } from '../../account/accountSlice';
import { MuscleBreakdown } from '../../history/components/MuscleBreakdown';
import { PersonalBestList } from '../../history/components/PersonalBestList';
import { SessionExerciseList } from '../../history/components/SessionExerciseList';
import { SessionStats } from '../../history/components/SessionStats';
import { PostImage } from './PostImage';

interface SessionPostDetailProps {
  detail: PostDetail;
  content: SessionContent;
  /** Shown below the totals, so that a long list of sets does not hide it. */
  reactions: ReactNode;
}

export function SessionPostDetail({
  detail,
  content,
  reactions,
}: SessionPostDetailProps): ReactElement {
  const { post, exercises, personalBests, sessionExercises } = detail;
  const unit = useAppSelector(selectWeightUnit);
  const exercisesById = new Map(exercises.map((exercise) => [exercise.id, exercise]));
  return (
    <View style={styles.sections}>
      <View style={styles.section}>
        <AppText role="heading" variant={getTitleVariant(content.title, 'largeTitle')}>
          {content.title}
        </AppText>
        {post.caption ? <AppText>{post.caption}</AppText> : null}
        <PostImage post={post} />
        <SessionStats totals={content} unit={unit} />
        {reactions}
      </View>
      {personalBests.length > 0 && (
        <View style={styles.section}>
          <SectionHeader title="Records" />
          <PersonalBestList
            personalBests={personalBests}
            exercisesById={exercisesById}
            unit={unit}
          />
        </View>
      )}
      <View style={styles.section}>
        <SectionHeader title="Exercises" />
        <MuscleBreakdown exercises={sessionExercises} exercisesById={exercisesById} />
        <SessionExerciseList
          exercises={sessionExercises}
          exercisesById={exercisesById}
          personalBests={personalBests}
          unit={unit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl },
  section: { gap: spacing.md },
});
