import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { strings } from '../../locales/en';
import { spacing } from '../../theme';
import { CheckIndicator, Touchable, type TouchableProps } from '../ui';

type Props = TouchableProps & { name: string; isSelected: boolean };

/** A row that is a checkbox as a whole, for choosing items. */
export function SelectableRow({
  name,
  isSelected,
  style,
  children,
  ...touchableProps
}: Props): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={strings.selection.selectItem(name)}
      aria-checked={isSelected}
      style={[styles.row, style]}
      {...touchableProps}
    >
      <CheckIndicator shape="square" isChecked={isSelected} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: spacing.xs,
  },
});
