import { Pressable } from 'react-native';

import { useFormat, useTranslation } from '../../../translations';
import AppText from '../../basics/appText';
import Icon from '../../basics/icon';
import FieldFrame from '../fieldFrame';

/**
 * An outlined field that shows a day. `onPress` opens the date picker.
 * @param {object} props
 * @param {string} props.label
 * @param {string | null} [props.value] YYYY-MM-DD.
 * @param {() => unknown} props.onPress
 * @param {string} [props.placeholder]
 * @param {string} [props.error]
 * @param {string} [props.hint]
 * @param {boolean} [props.disabled]
 * @param {string} [props.className]
 * @returns {import('react').ReactNode}
 */
const DateField = ({ label, value, onPress, placeholder, disabled = false, ...frameProps }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const valueText = value ? formatDate(value) : (placeholder ?? t('common.choose'));

  return (
    <FieldFrame label={label} disabled={disabled} {...frameProps}>
      <Pressable
        role="button"
        aria-label={label}
        accessibilityValue={{ text: valueText }}
        disabled={disabled}
        onPress={() => onPress()}
        className="flex-1 flex-row items-center gap-1 self-stretch py-2 pl-3.5 pr-3 active:opacity-60"
      >
        <AppText
          variant="rowTitle"
          weight="medium"
          color={value ? 'text' : 'textSecondary'}
          className="flex-1"
        >
          {valueText}
        </AppText>
        <Icon name="calendar-blank-outline" size={20} />
      </Pressable>
    </FieldFrame>
  );
};

export default DateField;
