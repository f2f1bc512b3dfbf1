import { useContext } from 'react';
import { Text } from 'react-native';

import { colors, fontFamilies, textVariants } from '../../../themes';
import { TextScaleLimitContext } from '../textScaleLimit';

/**
 * Text in the app's type scale. `className` is for layout only.
 * @param {object} props
 * @param {keyof typeof textVariants} [props.variant]
 * @param {import('../../../themes').ColorName} [props.color]
 * @param {keyof typeof fontFamilies} [props.weight]
 * @param {boolean} [props.tabular] Gives all digits the same width.
 * @returns {import('react').ReactNode}
 */
const AppText = ({
  variant = 'body',
  color = 'text',
  weight,
  tabular,
  style,
  children,
  ...textProps
}) => {
  const { fontSize, lineHeight, maxScale, ...defaults } = textVariants[variant];
  const scaleLimit = useContext(TextScaleLimitContext);
  const textStyle = {
    fontSize,
    // With a fixed line height, iOS can shrink fitted text to its minimum size.
    lineHeight: textProps.adjustsFontSizeToFit ? undefined : lineHeight,
    color: colors[color],
    fontFamily: fontFamilies[weight ?? defaults.weight],
    fontVariant: (tabular ?? defaults.tabular) ? ['tabular-nums'] : undefined,
  };

  return (
    <Text
      maxFontSizeMultiplier={Math.min(maxScale, scaleLimit)}
      style={[textStyle, style]}
      {...textProps}
    >
      {children}
    </Text>
  );
};

export default AppText;
