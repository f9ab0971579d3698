import type { ReactElement } from 'react';

import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { FormScrollView } from '../../../components/FormScrollView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SettingsCard } from '../../../components/SettingsCard';
import { DeleteAccountRow } from '../../accountDeletion/components/DeleteAccountRow';
import { ExportRow } from '../../export/components/ExportRow';
import { ImportRow } from '../../import/components/ImportRow';
import { FollowerApprovalSwitch } from '../../profile/components/FollowerApprovalSwitch';
import { FollowRequestsRow } from '../../profile/components/FollowRequestsRow';
import { BlockedUsersRow } from '../../safety/components/BlockedUsersRow';
import { SyncStatusRow } from '../../syncStatus/components/SyncStatusRow';
import { TrainerSettingsCard } from '../../trainer/components/TrainerSettingsCard';
import { DefaultRestRow } from '../components/DefaultRestRow';
import { SignOutRow } from '../components/SignOutRow';
import { WeightUnitRow } from '../components/WeightUnitRow';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <FormScrollView>
        <ConnectionBanner detail="Trainer and privacy settings need a connection." />
        <SettingsCard title="Training">
          <WeightUnitRow />
          <DefaultRestRow />
        </SettingsCard>
        <TrainerSettingsCard />
        <SettingsCard title="Privacy">
          <FollowerApprovalSwitch />
          <FollowRequestsRow />
          <BlockedUsersRow />
        </SettingsCard>
        <SettingsCard title="Your data">
          <SyncStatusRow />
          <ImportRow />
          <ExportRow />
        </SettingsCard>
        <SettingsCard title="Account">
          <SignOutRow />
          <DeleteAccountRow />
        </SettingsCard>
      </FormScrollView>
    </Screen>
  );
}
