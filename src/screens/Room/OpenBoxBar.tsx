import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BoxSheet } from '../../components/Boxes/BoxSheet';
import {
  Icon,
  joinLabels,
  TextButton,
  Touchable,
  Typography,
  useOpenOverlay,
} from '../../components/ui';
import { getBoxContents } from '../../domain/boxes';
import type { Box } from '../../domain/types';
import { strings } from '../../locales/en';
import { useActions, usePlan } from '../../store/hooks';
import { contentColumn, createStyleHook, radii, sizes, spacing } from '../../theme';

export function OpenBoxBar({ box }: { box: Box }): ReactNode {
  const styles = useStyles();
  const { updateBox } = useActions();
  const openOverlay = useOpenOverlay();
  const itemCount = usePlan((plan) => getBoxContents(plan, box.id).length);
  const title = strings.boxes.isOpen(box.number);
  const detail = strings.boxes.openMessage(itemCount);

  return (
    <View style={styles.column}>
      <View style={styles.bar}>
        <Touchable
          aria-label={joinLabels(title, detail)}
          onPress={() => openOverlay(<BoxSheet box={box} />)}
          style={styles.summary}
        >
          <Icon name="package-variant" size={26} color="onHighlight" />
          <View style={styles.text}>
            <Typography variant="bodyStrong" color="onHighlight">
              {title}
            </Typography>
            <Typography variant="secondary" color="onHighlight">
              {detail}
            </Typography>
          </View>
        </Touchable>
        <TextButton
          variant="secondaryStrong"
          color="onHighlight"
          label={strings.boxes.close}
          onPress={() => updateBox(box.id, { isOpen: false })}
          style={styles.close}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  column: { ...contentColumn, paddingHorizontal: sizes.gutter, paddingBottom: spacing.xs },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xxs,
    padding: spacing.xs,
    paddingLeft: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.highlight,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
  close: {
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.onHighlight,
  },
}));
