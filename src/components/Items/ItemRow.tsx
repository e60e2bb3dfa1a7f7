import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findById } from '../../domain/collections';
import type { Item } from '../../domain/types';
import { strings } from '../../locales/en';
import { useServices } from '../../services/ServicesContext';
import { usePlan } from '../../store/hooks';
import { selectItem } from '../../store/selectors';
import { spacing } from '../../theme';
import { BOX_ICON } from '../icons';
import { Checkbox, joinLabels, Touchable } from '../ui';
import { describeItem, ItemSummary, PACKED_TAG } from './ItemSummary';
import { SelectableRow } from './SelectableRow';

type Props = {
  itemId: string;
  showsRoom: boolean;
  isLarge?: boolean;
  /** Defined only in selection mode, where a tap calls `onSelect`. */
  isSelected?: boolean;
  onPackedChange: (item: Item, packed: boolean) => void;
  onEdit: (item: Item) => void;
  onSelect?: (itemId: string) => void;
};

export const ItemRow = memo(function ItemRow(props: Props): ReactNode {
  const { itemId, showsRoom, isLarge, isSelected, onPackedChange, onEdit, onSelect } = props;
  const { haptics } = useServices();
  const item = usePlan((plan) => selectItem(plan, itemId));
  const roomName = usePlan((plan) =>
    showsRoom ? findById(plan.rooms, item?.roomId)?.name : undefined,
  );
  const boxNumber = usePlan((plan) => findById(plan.boxes, item?.boxId)?.number);
  if (!item) return null;

  const boxName = boxNumber !== undefined && strings.boxes.name(boxNumber);
  const isSelecting = isSelected !== undefined;
  const description = joinLabels(roomName, boxName, describeItem(item));

  const summary = (
    <ItemSummary
      item={item}
      isDimmed={item.packed}
      roomName={roomName}
      statusTags={[
        boxName !== false && { icon: BOX_ICON, label: boxName },
        isSelecting && item.packed && !boxName && PACKED_TAG,
      ]}
    />
  );

  const handlePackedChange = (packed: boolean): void => {
    haptics.playTick();
    onPackedChange(item, packed);
  };

  if (isSelecting) {
    return (
      <SelectableRow
        name={item.name}
        isSelected={isSelected}
        accessibilityHint={joinLabels(item.packed && strings.itemFields.packed, description)}
        onPress={() => onSelect?.(itemId)}
        style={styles.selectable}
      >
        {summary}
      </SelectableRow>
    );
  }
  return (
    <View style={[styles.row, isLarge && styles.large]}>
      <Checkbox
        label={item.name}
        isChecked={item.packed}
        size={isLarge ? 32 : 26}
        onChange={handlePackedChange}
      />
      <Touchable
        aria-label={strings.items.edit(item.name)}
        aria-valuetext={description}
        onPress={() => onEdit(item)}
        onLongPress={onSelect && (() => onSelect(itemId))}
        style={styles.summary}
      >
        {summary}
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 64, flexDirection: 'row' },
  large: { minHeight: 72 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    paddingRight: spacing.md,
  },
  selectable: { paddingHorizontal: spacing.md },
});
