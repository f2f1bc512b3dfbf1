import { View } from 'react-native';

import AppText from '../../basics/appText';
import FieldMessage from '../fieldMessage';

/**
 * The outline, notched label and message that all fields share. It needs a white background.
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.error]
 * @param {string} [props.hint]
 * @param {boolean} [props.focused]
 * @param {boolean} [props.disabled]
 * @param {string} [props.className]
 * @param {import('react').ReactNode} props.children
 * @returns {import('react').ReactNode}
 */
const FieldFrame = ({
  label,
  error,
  hint,
  focused = false,
  disabled = false,
  className = '',
  children,
}) => {
  const restingBorderClassName = focused ? 'border-text' : 'border-outline';
  const restingLabelColor = focused ? 'text' : 'textSecondary';

  return (
    <View className={className}>
      {/* The label is in the flow, so a long or enlarged one grows upward and covers no input. */}
      <View className="z-10 -mb-[9px] ml-2.5 mr-1 self-start rounded bg-white px-1.5">
        <AppText
          accessible={false}
          importantForAccessibility="no"
          variant="caption"
          color={error ? 'danger' : restingLabelColor}
        >
          {label}
        </AppText>
      </View>
      <View
        className={`min-h-14 flex-row items-center rounded-md ${focused || error ? 'border-2' : 'border p-px'} ${error ? 'border-danger' : restingBorderClassName} ${disabled ? 'bg-muted' : 'bg-white'}`}
      >
        {children}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
};

export default FieldFrame;
