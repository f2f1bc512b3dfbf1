import { ActivityIndicator, Pressable } from 'react-native';

import { colors } from '../../../themes';
import { useAsyncPress } from '../../../utils/useAsyncPress';
import Icon from '../../basics/icon';
import CountBadge from '../../indicators/countBadge';

const VARIANT_CLASS_NAMES = { plain: '', white: 'bg-white', tonal: 'bg-card' };

/**
 * A 48-point button that shows only an icon.
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.label Read by screen readers.
 * @param {() => unknown} props.onPress
 * @param {keyof typeof VARIANT_CLASS_NAMES} [props.variant]
 * @param {import('../../../themes').ColorName} [props.color]
 * @param {number} [props.badge]
 * @param {boolean} [props.disabled]
 * @param {string} [props.className]
 * @returns {import('react').ReactNode}
 */
const IconButton = ({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'text',
  badge,
  disabled = false,
  className = '',
}) => {
  const { isPending, handlePress } = useAsyncPress(onPress);

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled || isPending}
      onPress={handlePress}
      className={`min-h-12 min-w-12 items-center justify-center rounded-md active:opacity-60 ${VARIANT_CLASS_NAMES[variant]} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} color={color} />
      )}
      <CountBadge count={badge} className="absolute -right-1 -top-1" />
    </Pressable>
  );
};

export default IconButton;
