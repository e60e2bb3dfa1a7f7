import type { ReactNode } from 'react';

import { DateSheet, type CalendarProps } from '../src/components/DateSheet/DateSheet';
import type { DatePickerProps } from '../src/services/types';
import { radii, spacing, useColors } from '../src/theme';

function DateInput({ date, minimumDate, onChange }: CalendarProps): ReactNode {
  const colors = useColors();
  return (
    <input
      type="date"
      aria-label="Date"
      required
      defaultValue={date}
      min={minimumDate ?? '1900-01-01'}
      max="9999-12-31"
      onChange={({ target }) => {
        if (target.validity.valid) onChange(target.value);
      }}
      onBlur={({ target }) => target.reportValidity()}
      style={{
        padding: spacing.md,
        border: 0,
        borderRadius: radii.field,
        font: '17px system-ui',
        color: colors.text,
        background: colors.surfaceMuted,
      }}
    />
  );
}

/** Stands in for the native date picker, which renders nothing in a browser. */
export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  return <DateSheet Calendar={DateInput} {...props} />;
}
