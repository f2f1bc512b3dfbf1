import { View } from 'react-native';

import { tones } from '../../../themes';
import AppText from '../../basics/appText';
import Icon from '../../basics/icon';

/**
 * A status in words, with an icon and a colour.
 * @param {object} props
 * @param {string} props.label
 * @param {import('../../../themes').Tone} [props.tone]
 * @param {string} [props.icon]
 * @param {string} [props.className]
 * @returns {import('react').ReactNode}
 */
const StatusChip = ({ label, tone = 'info', icon = tones[tone].icon, className = '' }) => {
  const { color, surfaceClassName } = tones[tone];

  return (
    // The outer row keeps the chip at its content's width in a column too.
    <View className={`max-w-full shrink flex-row ${className}`}>
      <View
        className={`shrink flex-row items-center gap-1 rounded-md px-2 py-[3px] ${surfaceClassName}`}
      >
        <Icon name={icon} size={15} color={color} />
        <AppText variant="caption" weight="bold" color={color} className="shrink">
          {label}
        </AppText>
      </View>
    </View>
  );
};

export default StatusChip;
