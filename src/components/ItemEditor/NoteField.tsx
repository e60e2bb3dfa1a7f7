import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { countCodePoints } from '../../domain/text';
import { validateNote } from '../../domain/validation';
import { strings } from '../../locales/en';
import { spacing } from '../../theme';
import { ControlledTextField, Typography } from '../ui';
import type { ItemFormValues } from './itemForm';

export function NoteField({ control }: { control: Control<ItemFormValues> }): ReactNode {
  const noteLength = countCodePoints(useWatch({ control, name: 'note' }).trim());
  return (
    <ControlledTextField
      control={control}
      name="note"
      validate={validateNote}
      label={strings.itemFields.note}
      placeholder={strings.items.notePlaceholder}
      multiline
      style={styles.input}
      trailing={
        <Typography
          variant="badge"
          color={noteLength > MAX_NOTE_LENGTH ? 'danger' : 'textSecondary'}
          style={styles.counter}
        >
          {strings.progress.fraction(noteLength, MAX_NOTE_LENGTH)}
        </Typography>
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 140, marginBottom: spacing.xl, paddingBottom: 0, fontSize: 16 },
  counter: { position: 'absolute', right: spacing.sm, bottom: 6, fontWeight: '400' },
});
