import { View } from 'react-native';

import { useHasLargeText } from '../../../utils/useHasLargeText';

/**
 * Content that fills a line, with `end` beside it. With large system text, `end` goes below.
 * @param {object} props
 * @param {import('react').ReactNode} props.children
 * @param {import('react').ReactNode} [props.end]
 * @param {boolean} [props.centered] Aligns the two parts by their middles instead of their tops.
 * @returns {import('react').ReactNode}
 */
const SplitLine = ({ children, end, centered = false }) => {
  const hasLargeText = useHasLargeText();

  if (!end) return children;
  if (hasLargeText) {
    return (
      <View>
        {children}
        <View className="flex-row">{end}</View>
      </View>
    );
  }
  return (
    <View className={`flex-row gap-3 ${centered ? 'items-center' : 'items-start'}`}>
      <View className="flex-1">{children}</View>
      <View className="max-w-[50%]">{end}</View>
    </View>
  );
};

export default SplitLine;
