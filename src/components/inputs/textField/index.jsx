import { useState } from 'react';

import { useTranslation } from '../../../translations';
import AppText from '../../basics/appText';
import IconButton from '../../buttons/iconButton';
import BaseInput from '../baseInput';
import FieldFrame from '../fieldFrame';

/**
 * An outlined text input. Other props, `ref` among them, go to the TextInput.
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.error]
 * @param {string} [props.hint]
 * @param {string} [props.suffix] A unit, such as kg.
 * @param {boolean} [props.password] Hides the text and adds a button that reveals it.
 * @param {boolean} [props.multiline]
 * @param {boolean} [props.disabled]
 * @param {string} [props.className]
 * @param {(event: object) => void} [props.onFocus]
 * @param {(event: object) => void} [props.onBlur]
 * @returns {import('react').ReactNode}
 */
const TextField = ({
  label,
  error,
  hint,
  suffix,
  password = false,
  multiline = false,
  disabled = false,
  className,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const passwordProps = {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
  };

  const handleFocus = (event) => {
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur = (event) => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      focused={isFocused}
      disabled={disabled}
      className={className}
    >
      <BaseInput
        aria-label={label}
        accessibilityHint={error || hint}
        editable={!disabled}
        multiline={multiline}
        textAlignVertical={multiline ? 'top' : 'center'}
        onFocus={handleFocus}
        onBlur={handleBlur}
        className={`px-3.5 ${multiline ? 'max-h-40 min-h-24 py-3.5' : 'py-2'}`}
        {...(password && passwordProps)}
        {...inputProps}
      />
      {suffix ? (
        <AppText color="textSecondary" className="pr-3.5">
          {suffix}
        </AppText>
      ) : null}
      {password && (
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? t('common.hidePassword') : t('common.showPassword')}
          color="textSecondary"
          onPress={() => setIsRevealed(!isRevealed)}
          className="mr-0.5"
        />
      )}
    </FieldFrame>
  );
};

export default TextField;
