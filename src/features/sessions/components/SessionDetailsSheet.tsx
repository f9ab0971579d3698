import type { ReactElement } from 'react';
import * as v from 'valibot';

import { TextField } from '../../../components/TextField';
import { noteSchema, titleSchema } from '../../../domain/textSchemas';
import { draftActions, type EditDraft } from '../draft/draftReducer';
import type { SessionDraft } from '../draft/sessionDraft';
import { useAutosavedText } from '../hooks/useAutosavedText';
import { TextSheet } from './TextSheet';

const optionalTitleSchema = v.union([v.literal(''), titleSchema]);

interface SessionDetailsSheetProps {
  draft: SessionDraft;
  editDraft: EditDraft;
  onClose: () => void;
}

export function SessionDetailsSheet({
  draft,
  editDraft,
  onClose,
}: SessionDetailsSheetProps): ReactElement {
  const titleField = useAutosavedText(draft.title, optionalTitleSchema, (title) =>
    editDraft(draftActions.detailsChanged({ title })),
  );
  const noteField = useAutosavedText(draft.note ?? '', noteSchema, (note) =>
    editDraft(draftActions.detailsChanged({ note: note || null })),
  );
  return (
    <TextSheet title="Title and note" error={titleField.error ?? noteField.error} onClose={onClose}>
      <TextField {...titleField} label="Title" placeholder="Named after what you train" />
      <TextField
        {...noteField}
        label="Note"
        placeholder="Sleep, energy, anything to remember"
        hint="Notes never appear in a post."
        multiline
      />
    </TextSheet>
  );
}
