import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { toPickedDay, toPickerDate } from './pickerDates';

const MONDAY = 1;

/**
 * Opens the system date dialog. The library's own component is not used, because it resets the
 * selected day whenever its parent renders with new callbacks.
 * @param {import('./types').DatePickerProps} props
 * @returns {null}
 */
const AndroidDatePicker = ({ day, labels, onConfirm, onCancel }) => {
  const handleValueChange = useEffectEvent((date) => onConfirm(toPickedDay(date)));
  const handleDismiss = useEffectEvent(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toPickerDate(day),
      firstDayOfWeek: MONDAY,
      positiveButton: { label: labels.confirm },
      negativeButton: { label: labels.cancel },
      onValueChange: (event, date) => handleValueChange(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
  }, [day, labels.confirm, labels.cancel]);

  useEffect(
    () => () => {
      DateTimePickerAndroid.dismiss('date');
    },
    [],
  );

  return null;
};

export default AndroidDatePicker;
