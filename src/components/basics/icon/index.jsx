import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { View } from 'react-native';

import { colors } from '../../../themes';

/**
 * A decorative Material Design icon. The control or text beside it carries the label.
 * @param {object} props
 * @param {string} props.name
 * @param {number} [props.size]
 * @param {import('../../../themes').ColorName} [props.color]
 * @returns {import('react').ReactNode}
 */
const Icon = ({ name, size = 24, color = 'text' }) => (
  <View aria-hidden>
    <MaterialDesignIcons name={name} size={size} color={colors[color]} />
  </View>
);

export default Icon;
