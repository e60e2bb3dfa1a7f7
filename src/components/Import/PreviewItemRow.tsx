import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PreviewRow } from '../../domain/import/preview';
import { strings } from '../../locales/en';
import { spacing } from '../../theme';
import { describeItem, ItemSummary } from '../Items/ItemSummary';
import { SelectableRow } from '../Items/SelectableRow';
import { joinLabels, Separator, Tag, Typography } from '../ui';

type Props = {
  row: PreviewRow;
  isSelected: boolean;
  onChoose: (lineNumber: number, isSelected: boolean) => void;
};

export function PreviewItemRow({ row, isSelected, onChoose }: Props): ReactNode {
  const { item, lineNumber, warnings } = row;
  const packedLabel = item.packed && strings.itemFields.packed;
  const duplicateLabel = row.isDuplicate && strings.suggestions.alreadyPresent;
  return (
    <>
      <SelectableRow
        name={item.name}
        isSelected={isSelected}
        accessibilityHint={joinLabels(duplicateLabel, packedLabel, describeItem(item))}
        onPress={() => onChoose(lineNumber, !isSelected)}
      >
        <ItemSummary item={item} isDimmed={!isSelected}>
          {packedLabel && <Tag icon="check" label={packedLabel} />}
          {duplicateLabel && <Tag icon="content-copy" label={duplicateLabel} />}
        </ItemSummary>
      </SelectableRow>
      {warnings.length > 0 && (
        <Typography variant="secondary" color="danger" style={styles.warnings}>
          {warnings.join('\n')}
        </Typography>
      )}
      <Separator />
    </>
  );
}

const styles = StyleSheet.create({
  warnings: { marginTop: -spacing.xxs, marginBottom: spacing.sm, marginLeft: spacing.xxxl },
});
