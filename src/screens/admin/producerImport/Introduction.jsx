import { ScrollView, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { AppText, Button, Icon, Illustration, RowText } from '../../../components';
import { shareFile } from '../../../redux/thunks/exports';
import { useTranslation } from '../../../translations';
import { useIsCompact } from '../../../utils/useIsCompact';
import { useErrorToast } from '../../shared/hooks/useErrorToast';
import { buildImportTemplate } from './template';

const ICONS_BY_TOPIC = {
  columns: 'table-large',
  matching: 'account-sync-outline',
  preview: 'eye-check-outline',
};

/** @returns {import('react').ReactNode} */
const Introduction = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isCompact = useIsCompact();
  const withErrorToast = useErrorToast();

  return (
    <ScrollView className="flex-1">
      <View className="gap-4 p-5">
        {!isCompact && (
          <View className="items-center">
            <Illustration name="producers" width={170} />
          </View>
        )}
        <AppText variant="heading">{t('producerImport.introduction.title')}</AppText>
        {Object.entries(ICONS_BY_TOPIC).map(([topic, icon]) => (
          <View key={topic} className="flex-row gap-3.5">
            <Icon name={icon} />
            <RowText
              title={t(`producerImport.introduction.${topic}.title`)}
              detail={t(`producerImport.introduction.${topic}.detail`)}
            />
          </View>
        ))}
        <Button
          variant="secondary"
          size="small"
          icon="share-variant-outline"
          label={t('producerImport.shareTemplate')}
          onPress={withErrorToast(() => dispatch(shareFile(buildImportTemplate(t))))}
        />
      </View>
    </ScrollView>
  );
};

export default Introduction;
