import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DateSheet, type CalendarProps } from '../components/DateSheet/DateSheet';
import { parseLocalDate, toLocalDate } from '../domain/dates';
import { useActiveScheme, useColors } from '../theme';
import type { DatePickerProps } from './types';

function IosCalendar({ date, minimumDate, onChange }: CalendarProps): ReactNode {
  const scheme = useActiveScheme();
  const colors = useColors();
  return (
    <DateTimePicker
      testID="calendar"
      mode="date"
      display="inline"
      value={parseLocalDate(date)}
      minimumDate={minimumDate === undefined ? undefined : parseLocalDate(minimumDate)}
      onValueChange={(_event, value) => onChange(toLocalDate(value))}
      themeVariant={scheme}
      accentColor={colors.accent}
      style={styles.calendar}
    />
  );
}

export function IosDatePicker(props: DatePickerProps): ReactNode {
  return <DateSheet Calendar={IosCalendar} {...props} />;
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
