import { View } from 'react-native';

import AppText from '../../basics/appText';

/**
 * A title over a detail line, filling the free width of a row.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.detail]
 * @param {string} [props.titleVariant]
 * @param {import('../../../themes').ColorName} [props.color]
 * @returns {import('react').ReactNode}
 */
const RowText = ({ title, detail, titleVariant = 'rowTitle', color = 'text' }) => (
  <View className="flex-1">
    <AppText variant={titleVariant} color={color} numberOfLines={3}>
      {title}
    </AppText>
    {detail ? (
      <AppText variant="detail" color="textSecondary">
        {detail}
      </AppText>
    ) : null}
  </View>
);

export default RowText;
