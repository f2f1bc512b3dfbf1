import { Circle, Path, Svg } from 'react-native-svg';

import { colors } from '../../../themes';
import { useIsCompact } from '../../../utils/useIsCompact';
import StateLayout from '../stateLayout';

/**
 * The large green badge that says that nothing is left to do.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.message]
 * @returns {import('react').ReactNode}
 */
const AllClear = ({ title, message }) => {
  const size = useIsCompact() ? 160 : 200;

  return (
    <StateLayout
      graphic={
        <Svg width={size} height={size} viewBox="0 0 200 200">
          <Circle cx={100} cy={100} r={100} fill={colors.successSurface} opacity={0.5} />
          <Circle cx={100} cy={100} r={80} fill={colors.successSurface} />
          <Circle cx={100} cy={100} r={58} fill={colors.success} />
          <Path
            d="M75 101l18 18 33-37"
            fill="none"
            stroke={colors.white}
            strokeWidth={10}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      }
      title={title}
      titleProps={{ variant: 'largeTitle', color: 'success' }}
      message={message}
    />
  );
};

export default AllClear;
