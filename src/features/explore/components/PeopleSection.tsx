import type { ReactElement } from 'react';

import { SectionHeader } from '../../../components/SectionHeader';
import type { ExplorePeople } from '../hooks/useExplorePeople';
import { PeopleResults } from './PeopleResults';
import { SuggestedUsers } from './SuggestedUsers';

interface PeopleSectionProps {
  searchText: string;
  people: ExplorePeople;
}

export function PeopleSection({ searchText, people }: PeopleSectionProps): ReactElement | null {
  const { entries, hasFailed, refetchPeople } = people;
  if (hasFailed) {
    return (
      <SectionHeader
        title="People"
        detail="Couldn’t load people"
        action={{ label: 'Retry', onPress: refetchPeople }}
      />
    );
  }
  if (entries.length === 0) {
    return null;
  }
  if (searchText === '') {
    return <SuggestedUsers entries={entries} />;
  }
  return <PeopleResults searchText={searchText} entries={entries} />;
}
