import { useState } from 'react';
import { Platform, View } from 'react-native';
import RNPickerSelect from 'react-native-picker-select';

import { colors, fontFamilies } from '../../../themes';
import { useTranslation } from '../../../translations';
import AppText from '../../basics/appText';
import Icon from '../../basics/icon';
import FieldFrame from '../fieldFrame';

const FILL_STYLE = { width: '100%', height: '100%' };

const PICKER_STYLES = {
  viewContainer: FILL_STYLE,
  headlessAndroidContainer: FILL_STYLE,
  chevronContainer: { opacity: 0 },
  modalViewMiddle: { height: 48, backgroundColor: colors.card },
  modalViewBottom: { backgroundColor: colors.white },
  done: { color: colors.text },
};

// iOS opens a wheel from a touchable. On Android the picker itself lies over the field.
const getPlatformProps = ({ label, valueText, disabled }) =>
  Platform.OS === 'ios'
    ? {
        touchableWrapperProps: {
          accessibilityRole: 'combobox',
          accessibilityLabel: label,
          accessibilityValue: { text: valueText },
          disabled,
          style: FILL_STYLE,
        },
        pickerProps: { itemStyle: { color: colors.text, fontFamily: fontFamilies.medium } },
      }
    : {
        fixAndroidTouchableBug: true,
        // TalkBack skips a view whose opacity is 0.
        pickerProps: {
          accessibilityLabel: label,
          prompt: label,
          style: { ...FILL_STYLE, position: 'absolute', color: colors.transparent, opacity: 0.01 },
        },
      };

/**
 * An outlined field that opens the platform's picker.
 * @param {object} props
 * @param {string} props.label
 * @param {unknown} props.value
 * @param {{ value: unknown, label: string }[]} props.options
 * @param {(value: unknown) => void} props.onChange Called only when the user picks another option.
 * @param {string} [props.placeholder]
 * @param {string} [props.error]
 * @param {string} [props.hint]
 * @param {boolean} [props.disabled]
 * @param {string} [props.className]
 * @returns {import('react').ReactNode}
 */
const SelectField = ({
  label,
  value,
  options,
  onChange,
  placeholder,
  disabled = false,
  ...frameProps
}) => {
  const { t } = useTranslation();
  const selectedOption = options.find((option) => option.value === value);
  const placeholderText = placeholder ?? t('common.choose');
  const valueText = selectedOption?.label ?? placeholderText;
  // Removing the placeholder at the first choice would shift the rows of the open iOS wheel.
  const [wasInitiallyEmpty] = useState(!selectedOption);
  const hasPlaceholder = wasInitiallyEmpty || !selectedOption;
  const items = options.map((option) => ({
    key: String(option.value),
    value: String(option.value),
    label: option.label,
  }));

  // The library also calls this when its props change, which must not count as a choice.
  const handleValueChange = (itemValue) => {
    const pickedOption = options.find((option) => String(option.value) === itemValue);
    if (pickedOption && pickedOption !== selectedOption) onChange(pickedOption.value);
  };

  return (
    <FieldFrame label={label} disabled={disabled} {...frameProps}>
      <View className="flex-1 flex-row items-center gap-2 px-3.5 py-2">
        <AppText
          accessible={false}
          variant="input"
          numberOfLines={2}
          color={selectedOption ? 'text' : 'textSecondary'}
          className="flex-1"
        >
          {valueText}
        </AppText>
        <Icon name="chevron-down" />
      </View>
      <View className="absolute inset-0">
        <RNPickerSelect
          items={items}
          value={selectedOption ? String(value) : ''}
          placeholder={hasPlaceholder ? { label: placeholderText, value: '' } : {}}
          onValueChange={handleValueChange}
          disabled={disabled}
          doneText={t('common.done')}
          style={PICKER_STYLES}
          {...getPlatformProps({ label, valueText, disabled })}
        >
          <View />
        </RNPickerSelect>
      </View>
    </FieldFrame>
  );
};

export default SelectField;
