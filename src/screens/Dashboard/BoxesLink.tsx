import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BOX_ICON } from '../../components/icons';
import { ActionRow, RowCard } from '../../components/ui';
import { countArrivedBoxes } from '../../domain/boxes';
import type { Box } from '../../domain/types';
import { strings } from '../../locales/en';
import { usePlan } from '../../store/hooks';
import { spacing } from '../../theme';

function describeBoxes(boxes: Box[]): string | undefined {
  if (boxes.length === 0) return undefined;
  const arrivedCount = countArrivedBoxes(boxes);
  return arrivedCount > 0
    ? strings.boxes.arrivedCount(arrivedCount, boxes.length)
    : strings.counts.boxes(boxes.length);
}

export function BoxesLink(): ReactNode {
  const navigation = useNavigation();
  const description = usePlan((plan) => describeBoxes(plan.boxes));
  return (
    <View style={styles.container}>
      <RowCard>
        <ActionRow
          icon={BOX_ICON}
          label={strings.boxes.title}
          value={description}
          onPress={() => navigation.navigate('Boxes')}
        />
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginTop: spacing.sm } });
