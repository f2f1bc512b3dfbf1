import { View } from 'react-native';

import { ErrorState, Logo, Screen } from '../../../components';
import { useTranslation } from '../../../translations';

/**
 * Continues the native launch screen while the stored state loads, or says why it could not.
 * @param {{error: (Error & {code?: string}) | undefined, onRetry: () => unknown}} props
 * @returns {import('react').ReactNode}
 */
const LaunchScreen = ({ error, onRetry }) => {
  const { t } = useTranslation();

  if (error) {
    const isTooNew = error.code === 'storage_too_new';
    return (
      <Screen bottomInset>
        <ErrorState
          message={isTooNew ? t('errors.storage_too_new') : t('errors.storage_read_failed')}
          onRetry={onRetry}
        />
      </Screen>
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex-1 items-center justify-center bg-header"
    >
      <Logo />
    </View>
  );
};

export default LaunchScreen;
