import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { View } from 'react-native';

import ConfirmSheet from '../components/modals/confirmSheet';
import { colors } from '../themes';
import { toPickedDay, toPickerDate } from './pickerDates';

// Both locales start the week on Monday.
const LOCALES = { en: 'en-GB', el: 'el-GR' };

/**
 * Shows the system calendar in a sheet, because iOS has no date dialog.
 * @param {import('./types').DatePickerProps} props
 * @returns {import('react').ReactElement}
 */
const IosDatePicker = ({ day, language, labels, onConfirm, onCancel }) => {
  const [selectedDay, setSelectedDay] = useState(day);

  return (
    <ConfirmSheet
      visible
      title={labels.title}
      confirmLabel={labels.confirm}
      cancelLabel={labels.cancel}
      onConfirm={() => onConfirm(selectedDay)}
      onClose={onCancel}
    >
      <View className="items-center">
        <DateTimePicker
          mode="date"
          display="inline"
          value={toPickerDate(selectedDay)}
          locale={LOCALES[language]}
          accentColor={colors.text}
          onValueChange={(event, date) => setSelectedDay(toPickedDay(date))}
        />
      </View>
    </ConfirmSheet>
  );
};

export default IosDatePicker;
