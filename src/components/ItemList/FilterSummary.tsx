import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasActiveFilters } from '../../domain/filters';
import { strings } from '../../locales/en';
import { spacing } from '../../theme';
import { TextButton, Typography } from '../ui';
import { useListActions, useListState } from './ListStateProvider';

type Props = { matchCount: number; itemCount: number };

export function FilterSummary({ matchCount, itemCount }: Props): ReactNode {
  const isFiltered = useListState((state) => hasActiveFilters(state.filters));
  const hidePacked = useListState((state) => state.filters.hidePacked);
  const { updateFilters, clearFilters } = useListActions();
  return (
    <View style={styles.row}>
      <Typography variant="secondary" color="textSecondary" aria-live="polite">
        {isFiltered
          ? strings.filters.matchCount(matchCount, itemCount)
          : strings.counts.items(itemCount)}
      </Typography>
      {isFiltered && matchCount > 0 && (
        <TextButton variant="label" label={strings.filters.clear} onPress={clearFilters} />
      )}
      <TextButton
        role="switch"
        aria-checked={hidePacked}
        variant="label"
        icon={hidePacked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        label={strings.filters.hidePacked}
        onPress={() => updateFilters({ hidePacked: !hidePacked })}
        style={styles.toggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.xxs,
  },
  toggle: { marginLeft: 'auto' },
});
