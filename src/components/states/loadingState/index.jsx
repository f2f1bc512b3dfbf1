import { ActivityIndicator, View } from 'react-native';

import { colors } from '../../../themes';
import { useTranslation } from '../../../translations';
import StateLayout from '../stateLayout';

/**
 * A spinner with a line that says what is loading.
 * @param {object} props
 * @param {string} [props.message]
 * @returns {import('react').ReactNode}
 */
const LoadingState = ({ message }) => {
  const { t } = useTranslation();
  const label = message ?? t('common.loading');

  return (
    <View accessible role="progressbar" aria-label={label} className="grow">
      <StateLayout
        graphic={<ActivityIndicator size="large" color={colors.text} />}
        message={label}
      />
    </View>
  );
};

export default LoadingState;
