import { View } from 'react-native';

import { tones } from '../../../themes';
import { useHasLargeText } from '../../../utils/useHasLargeText';
import Icon from '../../basics/icon';
import ListRow from '../listRow';

/**
 * A row that opens a screen or starts an action. Other props go to the ListRow.
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.title
 * @param {string} [props.detail]
 * @param {boolean} [props.danger]
 * @param {() => unknown} props.onPress
 * @returns {import('react').ReactNode}
 */
const MenuRow = ({ icon, danger = false, ...rowProps }) => {
  const { color, surfaceClassName } = danger ? tones.danger : tones.info;
  const hasLargeText = useHasLargeText();

  return (
    <ListRow
      leading={
        !hasLargeText && (
          <View className={`h-11 w-11 items-center justify-center rounded-md ${surfaceClassName}`}>
            <Icon name={icon} color={color} />
          </View>
        )
      }
      titleColor={color}
      chevron={!danger}
      {...rowProps}
    />
  );
};

export default MenuRow;
