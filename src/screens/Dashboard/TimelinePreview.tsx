import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  CheckIndicator,
  joinLabels,
  SectionTitle,
  Touchable,
  Typography,
} from '../../components/ui';
import { formatShortDate } from '../../domain/dates';
import { findNextMilestone, getSuggestedDate } from '../../domain/milestones';
import { strings } from '../../locales/en';
import { usePlan, useToday } from '../../store/hooks';
import { spacing } from '../../theme';

export function TimelinePreview(): ReactNode {
  const navigation = useNavigation();
  const milestones = usePlan((plan) => plan.milestones);
  const movingDate = usePlan((plan) => plan.move.movingDate);
  const today = useToday();
  const next = findNextMilestone(milestones);
  const title = next?.title ?? strings.dashboard.readyToGo;
  const detail = next
    ? strings.timeline.suggested(formatShortDate(getSuggestedDate(next.key, movingDate), today))
    : strings.dashboard.milestonesDone;

  return (
    <>
      <SectionTitle title={strings.tabs.Timeline} />
      <Touchable
        aria-label={joinLabels(next && strings.timeline.upNext, title, detail)}
        onPress={() => navigation.navigate('Tabs', { screen: 'Timeline' })}
      >
        <Card style={styles.card}>
          <View style={styles.text}>
            <Typography variant="bodyStrong">{title}</Typography>
            <Typography variant="secondary" color="textSecondary">
              {detail}
            </Typography>
          </View>
          <View style={styles.ticks}>
            {milestones.map(({ id, done }) => (
              <CheckIndicator key={id} isChecked={done} size={18} color="success" />
            ))}
          </View>
        </Card>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
  ticks: { flexDirection: 'row', gap: spacing.xxs },
});
