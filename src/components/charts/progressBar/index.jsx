import { View } from 'react-native';

const EXCESS_CLASS_NAMES = {
  success: 'bg-successFill',
  warning: 'bg-warningFill',
  danger: 'bg-dangerFill',
};

/**
 * A share of a total. The part of `value` beyond `max` is drawn in `excessTone`.
 * @param {object} props
 * @param {string} props.label Read by screen readers.
 * @param {number} props.value
 * @param {number} [props.max]
 * @param {keyof typeof EXCESS_CLASS_NAMES} [props.excessTone]
 * @param {string} [props.className]
 * @returns {import('react').ReactNode}
 */
const ProgressBar = ({ label, value, max = 1, excessTone = 'warning', className = '' }) => {
  const hasExcess = value > max;
  const filledPercent = max > 0 ? (Math.min(value, max) / Math.max(value, max)) * 100 : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={hasExcess ? 100 : Math.round(filledPercent)}
      className={`h-[7px] flex-row gap-0.5 overflow-hidden rounded-full bg-card ${className}`}
    >
      <View
        className={`shrink bg-text ${hasExcess ? '' : 'rounded-full'}`}
        style={{ width: `${filledPercent}%` }}
      />
      {hasExcess && <View className={`min-w-1.5 flex-1 ${EXCESS_CLASS_NAMES[excessTone]}`} />}
    </View>
  );
};

export default ProgressBar;
