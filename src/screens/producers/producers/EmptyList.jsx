import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../../components';
import { useTranslation } from '../../../translations';

/**
 * @param {{isSearching: boolean, isArchive: boolean, canImport: boolean, onClearSearch: () => void}} props
 * @returns {import('react').ReactNode}
 */
const EmptyList = ({ isSearching, isArchive, canImport, onClearSearch }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (isSearching) {
    return (
      <EmptyState
        illustration="search"
        title={t('producers.noMatchTitle')}
        message={t('producers.noMatchMessage')}
        actionLabel={t('producers.showAll')}
        onAction={onClearSearch}
      />
    );
  }
  if (isArchive) {
    return (
      <EmptyState
        illustration="producers"
        title={t('producers.emptyArchive')}
        actionLabel={t('producers.showAll')}
        onAction={navigation.goBack}
      />
    );
  }
  return (
    <EmptyState
      illustration="producers"
      title={t('producers.emptyTitle')}
      message={t('producers.emptyMessage')}
      actionLabel={canImport ? t('producers.importFromExcel') : undefined}
      actionIcon="file-import-outline"
      onAction={() => navigation.navigate('ProducerImport')}
    />
  );
};

export default EmptyList;
