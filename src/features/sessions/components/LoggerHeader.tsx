import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ProgressBar } from '../../../components/ProgressBar';
import { useIsNarrowLayout } from '../../../components/useIsNarrowLayout';
import { spacing } from '../../../theme';
import { getDisplayTitle, type SessionDraft } from '../draft/sessionDraft';
import { getSetProgress } from '../draft/setLabels';
import { ElapsedTime } from './ElapsedTime';

interface LoggerHeaderProps {
  draft: SessionDraft;
  isSaving: boolean;
  onFinish: () => void;
}

export function LoggerHeader({ draft, isSaving, onFinish }: LoggerHeaderProps): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const progress = getSetProgress(draft);
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-down"
          label="Minimize session"
          onPress={() => navigation.goBack()}
        />
        <View style={styles.status}>
          <ElapsedTime startedAt={draft.startedAt} variant="title" />
          <View style={styles.subtitle}>
            {!isNarrow && (
              <AppText variant="caption" tone="secondary" numberOfLines={1} style={styles.title}>
                {getDisplayTitle(draft)}
              </AppText>
            )}
            <AppText variant="caption" tone="secondary" style={styles.progress}>
              {isNarrow ? progress.text : ` · ${progress.text}`}
            </AppText>
          </View>
        </View>
        <Button label="Finish" size="medium" isLoading={isSaving} onPress={onFinish} />
      </View>
      <ProgressBar label="Sets done" progress={progress.fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  status: { flex: 1 },
  subtitle: { flexDirection: 'row' },
  title: { flexShrink: 1 },
  progress: { flexShrink: 0, maxWidth: '100%' },
});
