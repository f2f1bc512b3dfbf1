import { Path, Rect, Svg } from 'react-native-svg';

import { colors } from '../../../themes';

// JSON, so that the launcher icons are generated from the same shapes.
import shapes from './shapes.json';

/**
 * The app's mark: a steelyard.
 * @param {object} props
 * @param {number} [props.size]
 * @returns {import('react').ReactNode}
 */
const Logo = ({ size = 88 }) => (
  <Svg width={size} height={size} viewBox={`0 0 ${shapes.size} ${shapes.size}`}>
    <Rect
      width={shapes.size}
      height={shapes.size}
      rx={shapes.cornerRadius}
      fill={colors[shapes.background]}
    />
    {shapes.paths.map(({ d, fill, stroke, strokeWidth }) => (
      <Path
        key={d}
        d={d}
        fill={colors[fill] ?? 'none'}
        stroke={colors[stroke]}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    ))}
  </Svg>
);

export default Logo;
