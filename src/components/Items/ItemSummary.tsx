import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemDetails, Priority } from '../../domain/types';
import { useTextWidth } from '../../hooks/useLayoutWidth';
import { strings } from '../../locales/en';
import { sizes } from '../../theme';
import { CATEGORY_ICONS } from '../icons';
import { Badge, joinLabels, Tag, TagGroup, Typography, type BadgeTone } from '../ui';

const PRIORITY_TONES: Record<Priority, BadgeTone> = {
  HIGH: 'highlight',
  MEDIUM: 'accent',
  LOW: 'muted',
};

type Props = {
  item: ItemDetails;
  isDimmed: boolean;
  roomName?: string;
  /** Further tags after the category. */
  children?: ReactNode;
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
export function ItemSummary({ item, isDimmed, roomName, children }: Props): ReactNode {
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
        <TagGroup>
          {roomName && (
            <Typography variant="secondaryStrong" color="textSecondary" style={styles.room}>
              {roomName}
            </Typography>
          )}
          <Tag icon={CATEGORY_ICONS[item.category]} label={strings.categories[item.category]} />
          {children}
          {item.note && <Tag icon="note-text-outline" label={strings.itemFields.note} />}
          {hasLargeText && badge}
        </TagGroup>
      </View>
      {!hasLargeText && badge}
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, gap: 1 }, room: { flexShrink: 1 } });
