import { View } from 'react-native';

import AppText from '../../basics/appText';
import Icon from '../../basics/icon';

/**
 * The line under a field: its error, or else its hint.
 * @param {object} props
 * @param {string} [props.error]
 * @param {string} [props.hint]
 * @returns {import('react').ReactNode}
 */
const FieldMessage = ({ error, hint }) => {
  if (error) {
    return (
      <View accessible role="alert" aria-live="polite" className="mt-1.5 flex-row gap-1.5">
        <Icon name="alert-circle-outline" size={18} color="danger" />
        <AppText variant="caption" weight="semibold" color="danger" className="flex-1">
          {error}
        </AppText>
      </View>
    );
  }

  return hint ? (
    <AppText variant="caption" color="textSecondary" className="mt-1.5 px-4">
      {hint}
    </AppText>
  ) : null;
};

export default FieldMessage;
