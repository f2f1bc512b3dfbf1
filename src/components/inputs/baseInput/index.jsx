import { useContext } from 'react';
import { TextInput } from 'react-native';

import { colors, fontFamilies, textVariants } from '../../../themes';
import { TextScaleLimitContext } from '../../basics/textScaleLimit';

// No lineHeight: on iOS it moves the text of a single-line input off centre.
const INPUT_STYLE = {
  color: colors.text,
  fontFamily: fontFamilies.medium,
  fontSize: textVariants.input.fontSize,
};

/**
 * A TextInput in the app's typeface that fills the row of its frame.
 * @param {import('react-native').TextInputProps} props
 * @returns {import('react').ReactNode}
 */
const BaseInput = ({ className = '', ...inputProps }) => {
  const scaleLimit = useContext(TextScaleLimitContext);

  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.text}
      keyboardAppearance="light"
      maxFontSizeMultiplier={Math.min(textVariants.input.maxScale, scaleLimit)}
      className={`min-w-0 flex-1 self-stretch ${className}`}
      style={INPUT_STYLE}
      {...inputProps}
    />
  );
};

export default BaseInput;
