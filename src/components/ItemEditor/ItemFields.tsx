import type { ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { strings } from '../../locales/en';
import { usePlan } from '../../store/hooks';
import { spacing } from '../../theme';
import {
  CATEGORY_OPTIONS,
  getBoxOptions,
  getRoomOptions,
  PRIORITY_OPTIONS,
} from '../Items/itemOptions';
import { SelectField, Separator, type SelectOption } from '../ui';
import type { ItemFormValues } from './itemForm';
import { NoteField } from './NoteField';
import { QuantityField } from './QuantityField';

/** Every field of the Item editor below the name. */
export function ItemFields({ control }: { control: Control<ItemFormValues> }): ReactNode {
  const rooms = usePlan((plan) => plan.rooms);
  const boxes = usePlan((plan) => plan.boxes);
  const labels = strings.itemFields;

  function renderSelect(
    name: keyof ItemFormValues,
    label: string,
    options: SelectOption<string>[],
  ): ReactNode {
    return (
      <>
        <Controller
          control={control}
          name={name}
          render={({ field }) => (
            <SelectField
              label={label}
              options={options}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Separator />
      </>
    );
  }

  return (
    <>
      <View style={styles.rows}>
        {renderSelect('category', labels.category, CATEGORY_OPTIONS)}
        {renderSelect('priority', labels.priority, PRIORITY_OPTIONS)}
        <QuantityField control={control} />
        <Separator />
        {renderSelect('roomId', labels.room, getRoomOptions(rooms))}
        {boxes.length > 0 && renderSelect('boxId', labels.box, getBoxOptions(boxes, rooms))}
      </View>
      <NoteField control={control} />
    </>
  );
}

const styles = StyleSheet.create({ rows: { marginTop: spacing.xxs, marginBottom: spacing.sm } });
