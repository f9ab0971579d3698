import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import type { BlockedUser } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FormScrollView } from '../../../components/FormScrollView';
import { FormTextField } from '../../../components/FormTextField';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation';
import type { RootScreenProps } from '../../../navigation/types';
import { ReasonPicker } from '../components/ReasonPicker';
import { useBlockUser } from '../hooks/useBlockUser';
import { reportFormSchema, type ReportValues } from '../reportFormSchema';
import { REPORT_TITLES, type ReportSubject } from '../reportSubject';
import { useCreateReportMutation } from '../safetyEndpoints';

interface ReportFormProps {
  subject: ReportSubject;
  onSent: () => void;
}

export function ReportScreen({ route }: RootScreenProps<'Report'>): ReactElement {
  const subject = route.params;
  const [isSent, setIsSent] = useState(false);
  return (
    <Screen>
      <ScreenHeader leading="close" title={REPORT_TITLES[subject.target]} />
      {isSent ? (
        <ReportConfirmation user={subject.user} />
      ) : (
        <ReportForm subject={subject} onSent={() => setIsSent(true)} />
      )}
    </Screen>
  );
}

function ReportForm({
  subject: { target, targetId, user },
  onSent,
}: ReportFormProps): ReactElement {
  const [createReport] = useCreateReportMutation();
  const { control, formState, handleSubmit } = useForm<ReportValues>({
    resolver: standardSchemaResolver(reportFormSchema),
    mode: 'onChange',
    defaultValues: { reason: undefined, details: '' },
  });
  useDiscardConfirmation(formState.dirtyFields.details === true);

  const [submitReport, isSubmitting] = useAsyncAction(
    handleSubmit(async ({ reason, details }) => {
      await createReport({ target, targetId, reason, details: details || null }).unwrap();
      onSent();
    }),
  );

  return (
    <>
      <FormScrollView>
        <AppText tone="secondary">
          Your report goes to a moderator. @{user.handle} isn’t told who sent it.
        </AppText>
        <Controller
          control={control}
          name="reason"
          render={({ field, fieldState }) => (
            <ReasonPicker
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField control={control} name="details" label="Details (optional)" multiline />
      </FormScrollView>
      <ScreenFooter>
        <Button label="Send report" isLoading={isSubmitting} onPress={submitReport} />
      </ScreenFooter>
    </>
  );
}

function ReportConfirmation({ user }: { user: BlockedUser }): ReactElement {
  const navigation = useNavigation();
  const confirmBlock = useBlockUser(user, () => navigation.goBack());
  return (
    <>
      <EmptyState
        illustration="report"
        title="Report sent"
        message={`Thanks for telling us. If you’d rather not see @${user.handle} again, you can block them too.`}
      />
      <ScreenFooter>
        <Button label={`Block @${user.handle}`} variant="destructive" onPress={confirmBlock} />
        <Button label="Done" onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </>
  );
}
