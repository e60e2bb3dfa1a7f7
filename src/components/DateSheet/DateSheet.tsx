import { useState, type ComponentType, type ReactNode } from 'react';

import { formatShortDate } from '../../domain/dates';
import type { LocalDate } from '../../domain/types';
import { strings } from '../../locales/en';
import type { DatePickerProps } from '../../services/types';
import { useToday } from '../../store/hooks';
import { Button, Sheet, useOverlay } from '../ui';

export type CalendarProps = {
  date: LocalDate;
  minimumDate?: LocalDate;
  onChange: (date: LocalDate) => void;
};

type Props = DatePickerProps & { Calendar: ComponentType<CalendarProps> };

/** The button is needed because the iOS calendar emits nothing for a tap on the selected day. */
export function DateSheet({ Calendar, initialDate, minimumDate, onPick }: Props): ReactNode {
  const { closeOverlay } = useOverlay();
  const today = useToday();
  const [date, setDate] = useState(initialDate);

  function confirmDate(): void {
    closeOverlay();
    onPick(date);
  }

  return (
    <Sheet
      title={strings.datePicker.title}
      footer={
        <Button
          label={strings.datePicker.confirm(formatShortDate(date, today))}
          onPress={confirmDate}
        />
      }
    >
      <Calendar date={date} minimumDate={minimumDate} onChange={setDate} />
    </Sheet>
  );
}
