import { View } from 'react-native';

import { useTranslation } from '../../../translations';
import Icon from '../../basics/icon';
import IconButton from '../../buttons/iconButton';
import BaseInput from '../baseInput';

/**
 * A white search box for a ScreenHeader.
 * @param {object} props
 * @param {string} props.label Also the placeholder.
 * @param {string} props.value
 * @param {(text: string) => void} props.onChangeText
 * @param {boolean} [props.outlined] True on a white background.
 * @param {string} [props.className]
 * @returns {import('react').ReactNode}
 */
const SearchField = ({
  label,
  value,
  onChangeText,
  outlined = false,
  className = '',
  ...inputProps
}) => {
  const { t } = useTranslation();

  return (
    <View
      className={`flex-row items-center rounded-md bg-white pl-3.5 ${outlined ? 'border border-outline' : ''} ${className}`}
    >
      <Icon name="magnify" color="textSecondary" />
      <BaseInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 px-2.5 py-2"
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
};

export default SearchField;
