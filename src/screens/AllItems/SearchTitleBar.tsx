import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useListActions, useListState } from '../../components/ItemList/ListStateProvider';
import { Icon, IconButton, TextButton, ThemedInput, TitleBar } from '../../components/ui';
import { useBackHandler } from '../../hooks/useBackHandler';
import { strings } from '../../locales/en';
import { createStyleHook, radii, sizes, spacing } from '../../theme';

export function SearchTitleBar({ onClose }: { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const query = useListState((state) => state.filters.query);
  const { updateFilters } = useListActions();
  const setQuery = (text: string): void => updateFilters({ query: text });

  function cancelSearch(): void {
    setQuery('');
    onClose();
  }
  useBackHandler(true, cancelSearch);

  const field = (
    <View style={styles.field}>
      <Icon name="magnify" color="textSecondary" />
      <ThemedInput
        role="searchbox"
        label={strings.filters.searchField}
        placeholder={strings.filters.search}
        value={query}
        onChangeText={setQuery}
        autoFocus={query === ''}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={strings.filters.clearSearch}
          onPress={() => setQuery('')}
        />
      )}
    </View>
  );

  return (
    <TitleBar leading={field}>
      <TextButton label={strings.common.cancel} onPress={cancelSearch} />
    </TitleBar>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: spacing.xs,
    paddingLeft: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minHeight: sizes.touchTarget, paddingLeft: spacing.xs },
}));
