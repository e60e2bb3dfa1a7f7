import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from './types';
import { useOverlay } from '../components/ui';
import { parseLocalDate, toLocalDate } from '../domain/dates';
import { strings } from '../locales/en';
import { useActions } from '../store/hooks';

/** Opens the system dialog once. The library's component reopens it when a callback changes. */
export function AndroidDatePicker({ initialDate, minimumDate, onPick }: DatePickerProps): null {
  const { closeOverlay } = useOverlay();
  const { showNotice } = useActions();

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseLocalDate(initialDate),
      minimumDate: minimumDate === undefined ? undefined : parseLocalDate(minimumDate),
      onValueChange: (_event, value) => {
        closeOverlay();
        onPick(toLocalDate(value));
      },
      onDismiss: closeOverlay,
      onError: () => {
        closeOverlay();
        showNotice(strings.datePicker.failed);
      },
    });
  });
  useEffect(() => openDialog(), []);

  return null;
}
