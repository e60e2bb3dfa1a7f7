import { useRef, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View, type ViewInstance } from 'react-native';

import { MAX_QUANTITY } from '../../constants/limits';
import { parseQuantity, validateQuantity } from '../../domain/validation';
import { strings } from '../../locales/en';
import { sizes } from '../../theme';
import { ErrorMessage, IconButton, ThemedInput, Typography, useRevealField } from '../ui';
import type { ItemFormValues } from './itemForm';

const INPUT_WIDTH = 52;

export function QuantityField({ control }: { control: Control<ItemFormValues> }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'quantity', rules: { validate: validateQuantity } });
  const { fontScale } = useWindowDimensions();
  const container = useRef<ViewInstance>(null);
  const revealField = useRevealField();
  const quantity = parseQuantity(value);

  function stepQuantity(step: number): void {
    onChange(String(quantity === null ? 1 : quantity + step));
  }

  return (
    <View ref={container} collapsable={false}>
      <View style={styles.row}>
        <Typography aria-hidden>{strings.itemFields.quantity}</Typography>
        <View style={styles.stepper}>
          <IconButton
            variant="muted"
            icon="minus"
            label={strings.items.decrease}
            disabled={quantity === 1}
            onPress={() => stepQuantity(-1)}
          />
          <ThemedInput
            ref={ref}
            label={strings.itemFields.quantity}
            placeholder=""
            value={value}
            onChangeText={onChange}
            onFocus={() => revealField(container.current)}
            keyboardType="number-pad"
            selectTextOnFocus
            style={[styles.input, { width: INPUT_WIDTH * fontScale }]}
          />
          <IconButton
            variant="muted"
            icon="plus"
            label={strings.items.increase}
            disabled={quantity === MAX_QUANTITY}
            onPress={() => stepQuantity(1)}
          />
        </View>
      </View>
      {error?.message && <ErrorMessage message={error.message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 6,
  },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  input: { minHeight: sizes.touchTarget, fontWeight: '600', textAlign: 'center' },
});
