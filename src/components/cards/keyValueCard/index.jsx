import { Fragment } from 'react';
import { View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { colors } from '../../../themes';
import AppText from '../../basics/appText';

/**
 * Labelled values on a tinted card. A row with `dividerAbove` starts a new group.
 * @param {object} props
 * @param {{ label: string, value: string | number, dividerAbove?: boolean }[]} props.rows
 * @param {string} [props.className]
 * @returns {import('react').ReactNode}
 */
const KeyValueCard = ({ rows, className = '' }) => (
  <View className={`gap-1.5 rounded-md bg-card p-4 ${className}`}>
    {rows.map(({ label, value, dividerAbove }) => (
      <Fragment key={label}>
        {/* iOS cannot dash a single border of a view. */}
        {dividerAbove && (
          <Svg width="100%" height={9}>
            <Line
              x1={0}
              x2="100%"
              y1={4.5}
              y2={4.5}
              stroke={colors.outline}
              strokeDasharray="3 2"
            />
          </Svg>
        )}
        <View accessible className="flex-row flex-wrap gap-x-4">
          <AppText color="textSecondary" className="max-w-full">
            {label}
          </AppText>
          <AppText weight="semibold" tabular className="ml-auto max-w-full">
            {value}
          </AppText>
        </View>
      </Fragment>
    ))}
  </View>
);

export default KeyValueCard;
