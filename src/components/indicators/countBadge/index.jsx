import { View } from 'react-native';

import AppText from '../../basics/appText';

const MAX_COUNT = 99;

/**
 * A count on the corner of an icon. It renders nothing for 0.
 * @param {object} props
 * @param {number} [props.count]
 * @param {string} [props.className]
 * @returns {import('react').ReactNode}
 */
const CountBadge = ({ count, className = '' }) =>
  count ? (
    <View
      className={`h-[18px] min-w-[18px] items-center justify-center rounded-full bg-primary px-1 ${className}`}
    >
      <AppText variant="tab" weight="bold" color="white" allowFontScaling={false}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  ) : null;

export default CountBadge;
