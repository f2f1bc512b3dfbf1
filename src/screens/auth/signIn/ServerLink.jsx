import { View } from 'react-native';

import { AppText, Button, Icon } from '../../../components';
import { useTranslation } from '../../../translations';

/**
 * @param {{serverUrl: string, onPress: () => void}} props
 * @returns {import('react').ReactNode}
 */
const ServerLink = ({ serverUrl, onPress }) => {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center justify-center gap-2">
      <Icon name="server-outline" size={16} color="textSecondary" />
      <AppText variant="detail" color="textSecondary" numberOfLines={1} className="shrink">
        {serverUrl.replace('https://', '')}
      </AppText>
      <Button
        variant="link"
        label={t('common.change')}
        aria-label={t('auth.changeServer')}
        onPress={onPress}
      />
    </View>
  );
};

export default ServerLink;
