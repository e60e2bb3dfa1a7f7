import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CATEGORY_ICONS } from '../../components/icons';
import {
  Badge,
  Card,
  CheckIndicator,
  joinLabels,
  TagLine,
  Touchable,
  Typography,
} from '../../components/ui';
import { formatShortDate, toLocalDate } from '../../domain/dates';
import {
  countUnpackedItems,
  getMilestoneCategory,
  getSuggestedDate,
} from '../../domain/milestones';
import type { Milestone } from '../../domain/types';
import { strings } from '../../locales/en';
import { useServices } from '../../services/ServicesContext';
import { useActions, usePlan, useToday } from '../../store/hooks';
import { createStyleHook, spacing } from '../../theme';

const MARKER_SIZE = 36;

type Props = {
  milestone: Milestone;
  previous: Milestone | undefined;
  isNext: boolean;
  isLast: boolean;
};

/** The marker of a milestone, with the halves of the lines that join it to its neighbours. */
function Marker({ milestone: { done }, previous, isNext, isLast }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.rail}>
      <View
        style={[styles.upperLine, previous && styles.line, previous?.done && styles.doneLine]}
      />
      {isNext ? (
        <View style={styles.nextMarker} />
      ) : (
        <CheckIndicator isChecked={done} size={MARKER_SIZE} color="success" />
      )}
      <View
        style={[styles.lowerLine, !isLast && styles.line, !isLast && done && styles.doneLine]}
      />
    </View>
  );
}

export function MilestoneRow(props: Props): ReactNode {
  const {
    milestone: { id, key, title, done, doneAt },
    isNext,
  } = props;
  const styles = useStyles();
  const { haptics } = useServices();
  const { setMilestoneDone } = useActions();
  const today = useToday();
  const movingDate = usePlan((plan) => plan.move.movingDate);
  const category = getMilestoneCategory(key);
  const itemCount = usePlan((plan) => (category ? countUnpackedItems(plan.items, category) : 0));

  const labels = strings.timeline;
  const suggestedText = labels.suggested(formatShortDate(getSuggestedDate(key, movingDate), today));
  const doneText = doneAt && labels.done(formatShortDate(toLocalDate(doneAt), today));
  const itemsText = category && labels.itemsLeft(itemCount, strings.categories[category]);

  function toggleDone(): void {
    haptics.playTick();
    void setMilestoneDone(id, !done);
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={done}
      aria-label={joinLabels(title, isNext && labels.upNext, suggestedText, itemsText, doneText)}
      onPress={toggleDone}
      style={styles.row}
    >
      <Marker {...props} />
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Typography variant="section">{title}</Typography>
          {isNext && <Badge tone="accent" label={labels.upNext} />}
        </View>
        <Typography variant="value" color="textSecondary">
          {suggestedText}
        </Typography>
        {category && itemsText && (
          <TagLine
            variant="secondaryStrong"
            color="text"
            tags={[{ icon: CATEGORY_ICONS[category], label: itemsText }]}
          />
        )}
        {doneText && (
          <Typography variant="secondaryStrong" color="success">
            {doneText}
          </Typography>
        )}
      </Card>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', gap: 14 },
  rail: { width: MARKER_SIZE, alignItems: 'center' },
  upperLine: { height: spacing.md },
  lowerLine: { flex: 1 },
  line: { width: 3, opacity: 0.35, backgroundColor: colors.outline },
  doneLine: { opacity: 1, backgroundColor: colors.success },
  nextMarker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  card: { flex: 1, gap: 6, marginBottom: 14, paddingVertical: spacing.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xxs,
  },
}));
