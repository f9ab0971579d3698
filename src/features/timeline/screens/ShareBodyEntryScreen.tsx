import { useState, type ReactElement } from 'react';

import type { TimelineParts } from '../../../api/generated';
import { SettingsCard } from '../../../components/SettingsCard';
import { SwitchRow } from '../../../components/SwitchRow';
import type { RootScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { selectRecordData } from '../../../sync/selectors';
import { PostComposer } from '../../sharing/components/PostComposer';
import { ShareUnavailable } from '../../sharing/components/ShareUnavailable';

const PART_OPTIONS = [
  { part: 'photo', field: 'photoMediaId', label: 'Photo', icon: 'image-outline' },
  { part: 'weight', field: 'weightKg', label: 'Weight', icon: 'scale-outline' },
  { part: 'note', field: 'note', label: 'Note', icon: 'document-text-outline' },
] as const;

export function ShareBodyEntryScreen({ route }: RootScreenProps<'ShareBodyEntry'>): ReactElement {
  const { entryId } = route.params;
  const entry = useAppSelector((state) => selectRecordData(state, 'body_entry', entryId));
  const [parts, setParts] = useState<TimelineParts>({ photo: false, weight: false, note: false });

  if (entry === undefined) {
    return (
      <ShareUnavailable
        title="Nothing to share"
        message="This entry is no longer in your Timeline."
      />
    );
  }
  const options = PART_OPTIONS.filter(({ field }) => entry[field] !== null);
  const hasContent = options.some(({ part }) => parts[part]);
  return (
    <PostComposer
      heading="Share entry"
      draft={{ type: 'timeline', refId: entryId, visibility: 'followers', timelineParts: parts }}
      audienceHint="The rest of your Timeline isn’t posted. You can stop sharing at any time."
      disabledReason={hasContent ? undefined : 'Switch on at least one thing to share.'}
      previewControls={
        <SettingsCard title="Show in the post">
          {options.map(({ part, label, icon }) => (
            <SwitchRow
              key={part}
              label={label}
              icon={icon}
              value={parts[part]}
              onChange={(isIncluded) => setParts({ ...parts, [part]: isIncluded })}
            />
          ))}
        </SettingsCard>
      }
    />
  );
}
