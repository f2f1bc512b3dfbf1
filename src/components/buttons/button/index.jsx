import { ActivityIndicator, Pressable } from 'react-native';

import { colors } from '../../../themes';
import { useAsyncPress } from '../../../utils/useAsyncPress';
import { useHasLargeText } from '../../../utils/useHasLargeText';
import AppText from '../../basics/appText';
import Icon from '../../basics/icon';

const VARIANTS = {
  primary: { color: 'white', className: 'bg-primary active:bg-primaryPressed' },
  secondary: { color: 'text', className: 'border border-text bg-white active:bg-card' },
  danger: { color: 'danger', className: 'border border-danger bg-white active:bg-dangerSurface' },
  link: { color: 'text', className: 'active:opacity-60' },
};

const SIZES = {
  small: { className: 'min-h-12', textVariant: 'label', iconSize: 20 },
  medium: { className: 'min-h-14', textVariant: 'button', iconSize: 24 },
  large: { className: 'min-h-[72px]', textVariant: 'largeButton', iconSize: 26 },
};

/**
 * A labelled button. It is busy, and ignores presses, while a promise from `onPress` is pending.
 * @param {object} props
 * @param {string} props.label
 * @param {() => unknown} props.onPress
 * @param {keyof typeof VARIANTS} [props.variant]
 * @param {keyof typeof SIZES} [props.size]
 * @param {string} [props.icon]
 * @param {boolean} [props.stacked] Puts the icon above a small label, for three buttons in a row.
 * @param {boolean} [props.disabled]
 * @param {boolean} [props.busy]
 * @param {string} [props.className]
 * @returns {import('react').ReactNode}
 */
const Button = ({
  label,
  onPress,
  variant = 'primary',
  size = variant === 'link' ? 'small' : 'medium',
  icon,
  stacked = false,
  disabled = false,
  busy = false,
  className = '',
  ...pressableProps
}) => {
  const { isPending, handlePress } = useAsyncPress(onPress);
  const hasLargeText = useHasLargeText();
  const isBusy = busy || isPending;
  const isLink = variant === 'link';
  const { color, className: variantClassName } = VARIANTS[variant];
  const { textVariant, iconSize, className: sizeClassName } = SIZES[size];
  const paddingClassName = size === 'medium' ? 'px-4' : 'px-2.5';
  const rowClassName = isLink ? 'flex-row gap-1.5' : `flex-row gap-2 ${paddingClassName}`;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={handlePress}
      className={`min-w-12 items-center justify-center rounded-md py-1 ${stacked ? 'px-1' : rowClassName} ${sizeClassName} ${variantClassName} ${disabled ? 'opacity-40' : ''} ${className}`}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && !hasLargeText && icon ? <Icon name={icon} size={iconSize} color={color} /> : null}
      <AppText
        variant={stacked ? 'caption' : textVariant}
        weight="bold"
        color={color}
        // A single word shrinks to fit, because wrapping would split it.
        numberOfLines={label.includes(' ') ? 2 : 1}
        adjustsFontSizeToFit
        className={`shrink text-center ${isLink ? 'underline' : ''}`}
      >
        {label}
      </AppText>
    </Pressable>
  );
};

export default Button;
