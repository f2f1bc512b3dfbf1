import { useState } from 'react';

import { DateField } from '../../../components';
import { useTranslation } from '../../../translations';
import { useAdapters } from '../../../utils/adaptersContext';
import { useToday } from '../hooks/useToday';

/**
 * A DateField that opens the phone's date picker. Other props go to the DateField.
 * @param {{label: string, value: string | null, onChange: (day: string) => void}} props
 * @returns {import('react').ReactNode}
 */
const DayField = ({ label, value, onChange, ...fieldProps }) => {
  const { t, language } = useTranslation();
  const { DatePicker } = useAdapters();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  const handleConfirm = (day) => {
    setIsOpen(false);
    onChange(day);
  };

  return (
    <>
      <DateField label={label} value={value} onPress={() => setIsOpen(true)} {...fieldProps} />
      {isOpen && (
        <DatePicker
          day={value ?? today}
          language={language}
          labels={{ title: label, confirm: t('common.done'), cancel: t('common.cancel') }}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default DayField;
