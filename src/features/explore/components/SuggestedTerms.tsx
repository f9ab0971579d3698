import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { spacing } from '../../../theme';
import { useSuggestSearchTermsQuery, type WorkoutSearch } from '../exploreEndpoints';

interface SuggestedTermsProps {
  search: WorkoutSearch;
  onSelectTerm: (term: string) => void;
}

/** Terms that have results under the filters of `search`. Renders nothing until there are some. */
export function SuggestedTerms({ search, onSelectTerm }: SuggestedTermsProps): ReactElement | null {
  const { currentData: suggestions } = useSuggestSearchTermsQuery(search);
  if (suggestions === undefined || suggestions.terms.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="labelStrong" tone="secondary" align="center">
        {suggestions.isCorrection ? 'Did you mean' : 'Try one of these'}
      </AppText>
      <View style={styles.terms}>
        {suggestions.terms.map((term) => (
          <View key={term} style={styles.term}>
            <Chip label={term} icon="search" onPress={() => onSelectTerm(term)} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { alignSelf: 'stretch', gap: spacing.xs },
  terms: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  term: { maxWidth: '100%' },
});
