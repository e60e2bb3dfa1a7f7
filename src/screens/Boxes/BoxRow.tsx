import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BoxSheet } from '../../components/Boxes/BoxSheet';
import { CATEGORY_ICONS } from '../../components/icons';
import {
  Badge,
  Checkbox,
  joinLabels,
  Tag,
  TagGroup,
  Touchable,
  Typography,
  useOpenOverlay,
} from '../../components/ui';
import type { BoxSummary } from '../../domain/boxes';
import { strings } from '../../locales/en';
import { useServices } from '../../services/ServicesContext';
import { useActions } from '../../store/hooks';
import { spacing } from '../../theme';

type Props = { summary: BoxSummary; onTick?: (boxId: string) => void };

export function BoxRow({ summary, onTick }: Props): ReactNode {
  const { box } = summary;
  const { haptics } = useServices();
  const { updateBox } = useActions();
  const openOverlay = useOpenOverlay();
  const labels = strings.boxes;
  const title = joinLabels(labels.name(box.number), summary.roomName);
  const itemCount = strings.counts.items(summary.items.length);
  const fragileLabel = summary.isFragile && strings.categories.FRAGILE;
  const heavyLabel = summary.isHeavy && strings.categories.HEAVY;
  const openLabel = box.isOpen && labels.stillPacking;

  function setArrived(arrived: boolean): void {
    haptics.playTick();
    onTick?.(box.id);
    void updateBox(box.id, { arrived });
  }

  return (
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
          itemCount,
          fragileLabel,
          heavyLabel,
          openLabel,
          box.openFirst && labels.openFirst,
        )}
        onPress={() => openOverlay(<BoxSheet box={box} />)}
        style={styles.summary}
      >
        <View style={styles.text}>
          <TagGroup>
            <Typography
              variant="bodyStrong"
              color={box.arrived ? 'textSecondary' : 'text'}
              style={styles.title}
            >
              {title}
            </Typography>
            {box.openFirst && <Badge tone="highlight" label={labels.openFirst} />}
          </TagGroup>
          {box.label && (
            <Typography variant="value" color="textSecondary">
              {box.label}
            </Typography>
          )}
          <TagGroup>
            <Typography variant="secondary" color="textSecondary">
              {itemCount}
            </Typography>
            {fragileLabel && <Tag icon={CATEGORY_ICONS.FRAGILE} label={fragileLabel} />}
            {heavyLabel && <Tag icon={CATEGORY_ICONS.HEAVY} label={heavyLabel} />}
            {openLabel && <Tag icon="package-variant" label={openLabel} />}
          </TagGroup>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 72, flexDirection: 'row' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  text: { flex: 1, gap: 2 },
  title: { flexShrink: 1 },
});
