import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UserListEntry } from '../../../api/generated';
import { SectionHeader } from '../../../components/SectionHeader';
import { spacing } from '../../../theme';
import { FollowableUserRow } from '../../profile/components/UserRow';

const MAX_ROW_COUNT = 3;

interface PeopleResultsProps {
  searchText: string;
  entries: readonly UserListEntry[];
}

export function PeopleResults({ searchText, entries }: PeopleResultsProps): ReactElement {
  const navigation = useNavigation();
  const seeAll = {
    label: 'See all',
    onPress: () => navigation.navigate('PeopleSearch', { text: searchText }),
  };
  return (
    <View style={styles.column}>
      <SectionHeader title="People" action={entries.length > MAX_ROW_COUNT ? seeAll : undefined} />
      {entries.slice(0, MAX_ROW_COUNT).map((entry) => (
        <FollowableUserRow key={entry.user.id} entry={entry} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
});
