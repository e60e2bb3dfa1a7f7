import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  isRowSelected,
  type PreviewGroup,
  type PreviewRow,
  type RowChoices,
} from '../../domain/import/preview';
import type { SkippedLine } from '../../domain/import/types';
import { strings } from '../../locales/en';
import { spacing } from '../../theme';
import { Badge, NO_SCROLL_ANCHORING, SectionTitle, SHEET_GUTTER, Typography } from '../ui';
import { PreviewItemRow } from './PreviewItemRow';

type Entry =
  | { kind: 'title'; title: string; isNewRoom: boolean }
  | { kind: 'item'; row: PreviewRow }
  | { kind: 'skipped'; line: SkippedLine };

function listEntries(groups: PreviewGroup[], skippedLines: SkippedLine[]): Entry[] {
  const entries = groups.flatMap(({ roomName, isNewRoom, rows }): Entry[] => [
    { kind: 'title', title: roomName, isNewRoom },
    ...rows.map((row): Entry => ({ kind: 'item', row })),
  ]);
  if (skippedLines.length === 0) return entries;
  return [
    ...entries,
    { kind: 'title', title: strings.import.skipped(skippedLines.length), isNewRoom: false },
    ...skippedLines.map((line): Entry => ({ kind: 'skipped', line })),
  ];
}

type Props = {
  groups: PreviewGroup[];
  skippedLines: SkippedLine[];
  choices: RowChoices;
  onChoose: (lineNumber: number, isSelected: boolean) => void;
  header: ReactElement;
};

export function PreviewList({ groups, skippedLines, choices, onChoose, header }: Props): ReactNode {
  function renderEntry(entry: Entry): ReactElement {
    switch (entry.kind) {
      case 'title':
        return (
          <SectionTitle title={entry.title}>
            {entry.isNewRoom && <Badge tone="accent" label={strings.import.newRoom} />}
          </SectionTitle>
        );
      case 'item':
        return (
          <PreviewItemRow
            row={entry.row}
            isSelected={isRowSelected(entry.row, choices)}
            onChoose={onChoose}
          />
        );
      case 'skipped':
        return (
          <View accessible style={styles.skippedLine}>
            <Typography variant="value" numberOfLines={2}>
              {entry.line.text.trim()}
            </Typography>
            <Typography variant="secondary" color="textSecondary">
              {strings.import.skippedLine(entry.line.lineNumber, entry.line.reason)}
            </Typography>
          </View>
        );
    }
  }

  return (
    <FlashList
      data={listEntries(groups, skippedLines)}
      renderItem={({ item }) => renderEntry(item)}
      getItemType={(entry) => entry.kind}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SHEET_GUTTER },
  skippedLine: { paddingVertical: spacing.xs },
});
