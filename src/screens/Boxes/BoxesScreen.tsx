import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BoxRow } from './BoxRow';
import { getRoomOptions } from '../../components/Items/itemOptions';
import { BackButton } from '../../components/Layout/BackButton';
import { Dock } from '../../components/Layout/Dock';
import { ProgressHeading } from '../../components/Progress/ProgressHeading';
import { NoRoomsMessage } from '../../components/Rooms/NoRoomsMessage';
import {
  Button,
  CardList,
  Chip,
  ChipGroup,
  EmptyMessage,
  Icon,
  MenuSheet,
  ProgressRing,
  Screen,
  TitleBar,
  Typography,
  useOpenOverlay,
} from '../../components/ui';
import { countArrivedBoxes } from '../../domain/boxes';
import { exportMissingBoxes } from '../../domain/exportText';
import { calculatePercent } from '../../domain/progress';
import { useRetainedIds } from '../../hooks/useRetainedIds';
import { strings } from '../../locales/en';
import { useActions, usePlan } from '../../store/hooks';
import { contentColumn, sizes, spacing } from '../../theme';

const labels = strings.boxes;

function NoBoxesMessage(): ReactNode {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const rooms = usePlan((plan) => plan.rooms);
  const options = getRoomOptions(rooms).map(({ value: roomId, label, icon }) => ({
    label,
    icon,
    onSelect: () => navigation.navigate('Room', { roomId }),
  }));
  if (rooms.length === 0) return <NoRoomsMessage />;
  return (
    <EmptyMessage illustration="empty" title={labels.invitation} message={labels.empty}>
      <Button
        variant="secondary"
        label={labels.chooseRoom}
        onPress={() => openOverlay(<MenuSheet title={labels.chooseRoom} options={options} />)}
      />
    </EmptyMessage>
  );
}

function ArrivalHeading(): ReactNode {
  const boxes = usePlan((plan) => plan.boxes);
  const arrivedCount = countArrivedBoxes(boxes);
  const percent = calculatePercent({ packedCount: arrivedCount, itemCount: boxes.length });
  return (
    <ProgressHeading title={labels.title} detail={labels.arrivedCount(arrivedCount, boxes.length)}>
      <ProgressRing label={strings.progress.ringLabel(labels.arrival)} percent={percent} size={68}>
        <Icon name="truck-outline" size={26} color={percent === 100 ? 'success' : 'accent'} />
      </ProgressRing>
    </ProgressHeading>
  );
}

export function BoxesScreen(): ReactNode {
  const { shareText } = useActions();
  const boxes = usePlan((plan) => plan.boxes);
  const [showsMissingOnly, setShowsMissingOnly] = useState(false);
  const { retainedIds, retainId } = useRetainedIds();
  const visibleBoxes = boxes.filter(
    (box) => !showsMissingOnly || !box.arrived || retainedIds.has(box.id),
  );
  const hasBoxes = boxes.length > 0;

  const header = (
    <>
      <ChipGroup role="radiogroup">
        <Chip
          role="radio"
          label={labels.all}
          isSelected={!showsMissingOnly}
          onPress={() => setShowsMissingOnly(false)}
        />
        <Chip
          role="radio"
          label={labels.missing}
          isSelected={showsMissingOnly}
          onPress={() => setShowsMissingOnly(true)}
        />
      </ChipGroup>
      <Typography variant="secondary" color="textSecondary" style={styles.hint}>
        {labels.arrivalHint}
      </Typography>
    </>
  );

  return (
    <Screen>
      <TitleBar leading={<BackButton />} />
      {hasBoxes && (
        <View style={styles.heading}>
          <ArrivalHeading />
        </View>
      )}
      <CardList
        rows={visibleBoxes}
        getKey={(box) => box.id}
        renderRow={(box) => (
          <BoxRow
            box={box}
            showsContents={showsMissingOnly}
            onTick={showsMissingOnly ? retainId : undefined}
          />
        )}
        header={hasBoxes ? header : undefined}
        emptyMessage={
          hasBoxes ? (
            <EmptyMessage illustration="complete" message={labels.allArrived} />
          ) : (
            <NoBoxesMessage />
          )
        }
      />
      <Dock>
        {showsMissingOnly && visibleBoxes.length > 0 && (
          <Button
            icon="export-variant"
            label={labels.shareMissing}
            onPress={() => shareText(exportMissingBoxes)}
            style={styles.share}
          />
        )}
      </Dock>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { ...contentColumn, paddingHorizontal: sizes.gutter },
  hint: { paddingHorizontal: spacing.xxs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  share: { flex: 1 },
});
