import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemDetails, Priority } from '../../domain/types';
import { useTextWidth } from '../../hooks/useLayoutWidth';
import { strings } from '../../locales/en';
import { sizes } from '../../theme';
import { CATEGORY_ICONS } from '../icons';
import { Badge, joinLabels, TagLine, Typography, type BadgeTone, type Tag } from '../ui';

const PRIORITY_TONES: Record<Priority, BadgeTone> = {
  HIGH: 'highlight',
  MEDIUM: 'accent',
  LOW: 'muted',
};

export const PACKED_TAG: Tag = { icon: 'check', label: strings.itemFields.packed };

type Props = {
  item: ItemDetails;
  isDimmed: boolean;
  roomName?: string;
  /** Shown after the category. */
  statusTags: (Tag | false)[];
};

/** The spoken equivalent of everything that `ItemSummary` shows after the name. */
export function describeItem(item: ItemDetails): string {
  return joinLabels(
    item.quantity > 1 && strings.items.quantity(item.quantity),
    strings.categories[item.category],
    strings.priorities[item.priority],
    item.note,
  );
}

/** The name, tags and priority badge of an item. The parent lays them out in a row. */
export function ItemSummary({ item, isDimmed, roomName, statusTags }: Props): ReactNode {
  const hasLargeText = useTextWidth() < sizes.singleColumnWidth;
  const badge = (
    <Badge
      label={strings.priorities[item.priority]}
      tone={isDimmed ? 'muted' : PRIORITY_TONES[item.priority]}
    />
  );
  return (
    <>
      <View style={styles.text}>
        <Typography color={isDimmed ? 'textSecondary' : 'text'}>
          {item.name}
          {item.quantity > 1 && (
            <Typography
              variant="value"
              color="textSecondary"
            >{` ${strings.items.quantity(item.quantity)}`}</Typography>
          )}
        </Typography>
        <TagLine
          tags={[
            roomName !== undefined && { label: roomName },
            { icon: CATEGORY_ICONS[item.category], label: strings.categories[item.category] },
            ...statusTags,
            item.note !== null && { icon: 'note-text-outline', label: strings.itemFields.note },
          ]}
        />
        {hasLargeText && badge}
      </View>
      {!hasLargeText && badge}
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, alignItems: 'flex-start', gap: 1 } });
