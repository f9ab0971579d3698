import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { FormScrollView } from '../../../components/FormScrollView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { DetailSkeleton } from '../../../components/Skeleton';
import { ImportIntro } from '../components/ImportIntro';
import { ImportReview } from '../components/ImportReview';
import { UnitQuestion } from '../components/UnitQuestion';
import { useImportFile } from '../hooks/useImportFile';

export function ImportScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Import" />
      <ImportStep />
    </Screen>
  );
}

function ImportStep(): ReactElement {
  const { state, pickFile, loadFile, clearFile } = useImportFile();
  switch (state.status) {
    case 'none':
      return <ImportIntro onPickFile={pickFile} />;
    case 'loading':
      return <DetailSkeleton />;
    case 'refused':
      return (
        <FormScrollView>
          <EmptyState
            illustration="error"
            title="Can’t import this file"
            message={state.message}
            action={{ label: 'Choose another file', onPress: pickFile }}
          />
        </FormScrollView>
      );
    case 'failed':
      return (
        <ErrorState
          title="Can’t check your history"
          message={`An import needs your whole history, so that nothing is added twice. ${state.message}`}
          onRetry={() => loadFile(state.document)}
        />
      );
    case 'needs_unit':
      return (
        <UnitQuestion file={state.draft} onChooseUnit={(unit) => loadFile(state.document, unit)} />
      );
    case 'loaded':
      return (
        <ImportReview
          fileName={state.document.name}
          draft={state.draft}
          onPickFile={pickFile}
          onUndone={clearFile}
        />
      );
  }
}
