import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FormScrollView } from '../../../components/FormScrollView';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { SettingsCard } from '../../../components/SettingsCard';
import { spacing } from '../../../theme';
import { SyncStatusRow } from '../../syncStatus/components/SyncStatusRow';
import { countRecords, type ImportPlan } from '../importPlan';
import { formatRecordCount } from '../importText';
import { PlanStats } from './PlanStats';
import { UndoImportButton } from './UndoImportButton';

const DESTINATIONS = {
  sessions: {
    screen: 'Progress',
    label: 'See your progress',
    message: 'Your graphs and records are ready.',
  },
  bodyWeights: {
    screen: 'Profile',
    label: 'Go to your profile',
    message: 'Find them in the Timeline on your profile.',
  },
} as const;

interface ImportResultProps {
  plan: ImportPlan;
  importId: string;
  onUndone: () => void;
}

export function ImportResult({ plan, importId, onUndone }: ImportResultProps): ReactElement {
  const navigation = useNavigation();
  const recordCountText = formatRecordCount(countRecords(plan), plan);
  const { screen, label, message } =
    DESTINATIONS[plan.sessions.length > 0 ? 'sessions' : 'bodyWeights'];
  return (
    <>
      <FormScrollView>
        <EmptyState
          illustration="progress"
          title={`${recordCountText} imported`}
          message={message}
        />
        <View style={styles.cards}>
          <PlanStats plan={plan} />
          <SettingsCard>
            <SyncStatusRow />
          </SettingsCard>
        </View>
      </FormScrollView>
      <ScreenFooter>
        <Button
          label={label}
          onPress={() => navigation.navigate('Tabs', { screen }, { pop: true })}
        />
        <UndoImportButton
          label="Undo import"
          variant="plain"
          size="medium"
          importId={importId}
          recordCountText={recordCountText}
          onUndone={onUndone}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
