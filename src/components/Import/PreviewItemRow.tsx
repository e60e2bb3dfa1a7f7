import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PreviewRow } from '../../domain/import/preview';
import { strings } from '../../locales/en';
import { spacing } from '../../theme';
import { describeItem, ItemSummary, PACKED_TAG } from '../Items/ItemSummary';
import { SelectableRow } from '../Items/SelectableRow';
import { joinLabels, Separator, Typography, type Tag } from '../ui';

const DUPLICATE_TAG: Tag = { icon: 'content-copy', label: strings.suggestions.alreadyPresent };

type Props = {
  row: PreviewRow;
  isSelected: boolean;
  onChoose: (lineNumber: number, isSelected: boolean) => void;
};

export function PreviewItemRow({ row, isSelected, onChoose }: Props): ReactNode {
  const { item, lineNumber, warnings, isDuplicate } = row;
  return (
    <>
      <SelectableRow
        name={item.name}
        isSelected={isSelected}
        accessibilityHint={joinLabels(
          isDuplicate && DUPLICATE_TAG.label,
          item.packed && PACKED_TAG.label,
          describeItem(item),
        )}
        onPress={() => onChoose(lineNumber, !isSelected)}
      >
        <ItemSummary
          item={item}
          isDimmed={!isSelected}
          statusTags={[item.packed && PACKED_TAG, isDuplicate && DUPLICATE_TAG]}
        />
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
