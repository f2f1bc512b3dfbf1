import { View } from 'react-native';

import AppText from '../../basics/appText';
import TextScaleLimit from '../../basics/textScaleLimit';

/**
 * Centres a graphic, a title, a sentence and an action in the free space.
 * @param {object} props
 * @param {import('react').ReactNode} props.graphic
 * @param {string} [props.title]
 * @param {object} [props.titleProps]
 * @param {string} [props.message]
 * @param {import('react').ReactNode} [props.children]
 * @returns {import('react').ReactNode}
 */
const StateLayout = ({ graphic, title, titleProps, message, children }) => (
  <TextScaleLimit maxScale={1.5}>
    <View className="grow items-center justify-center gap-5 px-8 py-6">
      <View aria-hidden>{graphic}</View>
      <View className="w-full max-w-80 gap-2">
        {title ? (
          <AppText role="heading" variant="heading" className="text-center" {...titleProps}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="rowTitle" weight="medium" color="textSecondary" className="text-center">
            {message}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  </TextScaleLimit>
);

export default StateLayout;
