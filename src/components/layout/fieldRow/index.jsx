import { Children } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '../../../utils/useHasLargeText';

/**
 * Fields of equal width, side by side. With large system text they are stacked.
 * @param {{children: import('react').ReactNode}} props
 * @returns {import('react').ReactNode}
 */
const FieldRow = ({ children }) => {
  const hasLargeText = useHasLargeText();

  return (
    <View className={hasLargeText ? 'gap-4' : 'flex-row gap-3'}>
      {Children.map(children, (child) => (
        <View className={hasLargeText ? '' : 'flex-1'}>{child}</View>
      ))}
    </View>
  );
};

export default FieldRow;
