import { View } from 'react-native';

import AppText from '../../basics/appText';
import Icon from '../../basics/icon';

/**
 * A full-width green strip with a tick, directly under a screen's header.
 * @param {{title: string}} props
 * @returns {import('react').ReactNode}
 */
const SuccessBanner = ({ title }) => (
  <View className="flex-row items-center gap-3.5 bg-successSurface px-5 py-3">
    <View className="h-12 w-12 items-center justify-center rounded-full bg-success">
      <Icon name="check-bold" color="white" size={28} />
    </View>
    <AppText role="heading" variant="heading" color="success" className="flex-1">
      {title}
    </AppText>
  </View>
);

export default SuccessBanner;
