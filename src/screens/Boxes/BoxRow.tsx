import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { BoxSheet } from '../../components/Boxes/BoxSheet';
import { CATEGORY_ICONS } from '../../components/icons';
import {
  Badge,
  Checkbox,
  joinLabels,
  TagLine,
  Touchable,
  Typography,
  useOpenOverlay,
  type Tag,
} from '../../components/ui';
import { summarizeBox, type BoxSummary } from '../../domain/boxes';
import type { Box } from '../../domain/types';
import { strings } from '../../locales/en';
import { useServices } from '../../services/ServicesContext';
import { useActions, usePlan } from '../../store/hooks';
import { spacing } from '../../theme';

const labels = strings.boxes;

function listTags({ box, items, isFragile, isHeavy }: BoxSummary): Tag[] {
  const tags: (Tag | false)[] = [
    { label: strings.counts.items(items.length) },
    isFragile && { icon: CATEGORY_ICONS.FRAGILE, label: strings.categories.FRAGILE },
    isHeavy && { icon: CATEGORY_ICONS.HEAVY, label: strings.categories.HEAVY },
    box.isOpen && { icon: 'package-variant', label: labels.stillPacking },
  ];
  return tags.filter((tag) => tag !== false);
}

type Props = { box: Box; showsContents: boolean; onTick?: (boxId: string) => void };

export const BoxRow = memo(function BoxRow({ box, showsContents, onTick }: Props): ReactNode {
  const { haptics } = useServices();
  const { updateBox } = useActions();
  const openOverlay = useOpenOverlay();
  const summary = usePlan(useShallow((plan) => summarizeBox(plan, box)));
  const title = joinLabels(labels.name(box.number), summary.roomName);
  const tags = listTags(summary);

  function setArrived(arrived: boolean): void {
    haptics.playTick();
    onTick?.(box.id);
    void updateBox(box.id, { arrived });
  }

  return (
    <>
      <View style={styles.row}>
        <Checkbox
          label={labels.arrived(box.number)}
          isChecked={box.arrived}
          size={32}
          onChange={setArrived}
        />
        <Touchable
          aria-label={joinLabels(
            title,
            box.label,
            ...tags.map((tag) => tag.label),
            box.openFirst && labels.openFirst,
          )}
          onPress={() => openOverlay(<BoxSheet box={box} />)}
          style={styles.summary}
        >
          <View style={styles.heading}>
            <Typography
              variant="bodyStrong"
              color={box.arrived ? 'textSecondary' : 'text'}
              style={styles.title}
            >
              {title}
            </Typography>
            {box.openFirst && <Badge tone="highlight" label={labels.openFirst} />}
          </View>
          {box.label && (
            <Typography variant="value" color="textSecondary">
              {box.label}
            </Typography>
          )}
          <TagLine tags={tags} />
        </Touchable>
      </View>
      {showsContents && summary.items.length > 0 && (
        <Typography variant="secondary" style={styles.contents}>
          {summary.items.map(strings.items.nameWithQuantity).join(', ')}
        </Typography>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 72, flexDirection: 'row' },
  summary: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  title: { flexShrink: 1 },
  contents: {
    marginTop: -spacing.xxs,
    marginBottom: spacing.sm,
    marginLeft: 62,
    marginRight: spacing.md,
  },
});
