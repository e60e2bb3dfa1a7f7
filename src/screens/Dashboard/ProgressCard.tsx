import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BOX_ICON } from '../../components/icons';
import { TapeStrip } from '../../components/Illustrations/TapeStrip';
import { Button, Card, Icon, ProgressRing, Typography } from '../../components/ui';
import { calculateDailyPace, calculatePercent, isComplete } from '../../domain/progress';
import { useTextWidth } from '../../hooks/useLayoutWidth';
import { strings } from '../../locales/en';
import { useDaysLeft, useProgress } from '../../store/hooks';
import { sizes, spacing, useColors } from '../../theme';

export function ProgressCard(): ReactNode {
  const navigation = useNavigation();
  const colors = useColors();
  const isNarrow = useTextWidth() < sizes.narrowWidth;
  const { overall } = useProgress();
  const dailyPace = calculateDailyPace(overall, useDaysLeft());
  const percent = calculatePercent(overall);
  const isPacked = isComplete(overall);
  const labels = strings.progress;

  return (
    <Card style={styles.card}>
      <TapeStrip color={colors.highlight} />
      <View style={styles.figures}>
        <View accessible style={styles.text}>
          <Typography variant="figure">{labels.percent(percent)}</Typography>
          <Typography variant="bodyStrong">
            {overall.itemCount === 0
              ? labels.noItems
              : labels.summary(overall.packedCount, overall.itemCount)}
          </Typography>
          {dailyPace !== null && (
            <Typography variant="secondary" color="textSecondary">
              {labels.pace(dailyPace)}
            </Typography>
          )}
          {isPacked && (
            <Typography variant="secondaryStrong" color="success">
              {labels.complete}
            </Typography>
          )}
        </View>
        <ProgressRing
          label={labels.ringLabel(strings.dashboard.overall)}
          percent={percent}
          size={isNarrow ? 72 : 96}
        >
          <Icon
            name={isPacked ? 'check-bold' : BOX_ICON}
            size={isNarrow ? 28 : 36}
            color={isPacked ? 'success' : 'accent'}
          />
        </ProgressRing>
      </View>
      <Button
        icon="truck-outline"
        label={strings.packingDay.title}
        onPress={() => navigation.navigate('PackingDay')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xl },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});
