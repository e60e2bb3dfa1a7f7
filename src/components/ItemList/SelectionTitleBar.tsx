import type { ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackHandler } from '../../hooks/useBackHandler';
import { strings } from '../../locales/en';
import { IconButton, TextButton, TitleBar, Typography } from '../ui';
import { useListActions } from './ListStateProvider';
import { useSelectedIds } from './useSelectedIds';

export function SelectionTitleBar({ visibleIds }: { visibleIds: string[] }): ReactNode {
  const { selectItems, endSelection } = useListActions();
  const selectedCount = useSelectedIds(visibleIds).length;
  const isAllSelected = selectedCount > 0 && selectedCount === visibleIds.length;
  const title = strings.selection.count(selectedCount);
  useBackHandler(true, endSelection);
  useAnnouncement(title);

  return (
    <TitleBar
      leading={
        <Typography role="heading" variant="section">
          {title}
        </Typography>
      }
    >
      <TextButton
        label={isAllSelected ? strings.selection.selectNone : strings.selection.selectAll}
        onPress={() => selectItems(isAllSelected ? [] : visibleIds)}
      />
      <IconButton icon="close" label={strings.selection.end} onPress={endSelection} />
    </TitleBar>
  );
}
