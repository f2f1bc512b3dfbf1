import { View } from 'react-native';
import { G, Line, Rect, Svg, Text as SvgText } from 'react-native-svg';

import { colors, fontFamilies } from '../../../themes';
import { useFormat } from '../../../translations';

import { CHART, getChartLayout } from './controller';

const AXIS_TEXT_PROPS = {
  fill: colors.textSecondary,
  fontFamily: fontFamilies.medium,
  fontSize: 12,
};

/**
 * Weights over time. The axis is in kg, or in tonnes once it reaches 1,000 kg.
 * @param {object} props
 * @param {string} props.label Describes the chart to screen readers.
 * @param {{ label: string, kg: number }[]} props.bars
 * @param {number} [props.highlightedIndex]
 * @returns {import('react').ReactNode}
 */
const BarChart = ({ label, bars, highlightedIndex = bars.length - 1 }) => {
  const { formatKg, formatNumber } = useFormat();
  const layout = getChartLayout(bars);
  const usesTonnes = layout.ticks.some((tick) => tick.kg >= 1000);

  const formatTick = (kg) => {
    if (kg === 0) return '0';
    return usesTonnes ? `${formatNumber(kg / 1000)} t` : formatKg(kg);
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="w-full"
      style={{ aspectRatio: CHART.width / CHART.height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${CHART.width} ${CHART.height}`}>
        {layout.ticks.map(({ kg, y }) => (
          <G key={kg}>
            <Line x1={CHART.left} x2={CHART.width} y1={y} y2={y} stroke={colors.divider} />
            <SvgText x={CHART.left - 6} y={y + 4} textAnchor="end" {...AXIS_TEXT_PROPS}>
              {formatTick(kg)}
            </SvgText>
          </G>
        ))}
        {layout.rectangles.map((rectangle, index) => (
          <Rect
            key={rectangle.x}
            {...rectangle}
            rx={Math.min(3, rectangle.width / 2)}
            fill={index === highlightedIndex ? colors.text : colors.outline}
          />
        ))}
        {layout.labels.map(({ text, x }) => (
          <SvgText key={x} x={x} y={CHART.height - 5} textAnchor="middle" {...AXIS_TEXT_PROPS}>
            {text}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
};

export default BarChart;
