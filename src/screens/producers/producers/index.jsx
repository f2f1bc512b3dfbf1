import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';

import {
  FloatingButton,
  IconButton,
  MenuRow,
  Screen,
  ScreenHeader,
  SearchField,
  SectionHeader,
} from '../../../components';
import { selectHasPermission } from '../../../redux/selectors/session';
import { useTranslation } from '../../../translations';
import { usePullToSync } from '../../shared/hooks/usePullToSync';
import { useProducerList } from './controller';
import EmptyList from './EmptyList';
import ProducerListItem from './ProducerListItem';

const renderProducer = ({ item }) => <ProducerListItem producer={item} />;

/**
 * The param `isArchive` lists the archived producers instead of the active ones.
 * @param {import('@react-navigation/stack').StackScreenProps} props
 * @returns {import('react').ReactNode}
 */
const ProducersScreen = ({ navigation, route }) => {
  const isArchive = route.params?.isArchive ?? false;
  const { t } = useTranslation();
  const canImport = useSelector((state) => selectHasPermission(state, 'administer'));
  const { query, setQuery, isSearching, producers, archivedCount } = useProducerList(isArchive);
  const refreshProps = usePullToSync();

  return (
    <Screen>
      <ScreenHeader
        title={t(isArchive ? 'producers.archiveTitle' : 'producers.title')}
        onBack={navigation.goBack}
        right={
          canImport &&
          !isArchive && (
            <IconButton
              icon="file-import-outline"
              label={t('producerImport.title')}
              onPress={() => navigation.navigate('ProducerImport')}
            />
          )
        }
      >
        <SearchField label={t('producers.search')} value={query} onChangeText={setQuery} />
      </ScreenHeader>
      <FlatList
        data={producers}
        renderItem={renderProducer}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        {...refreshProps}
        contentContainerClassName="grow pb-32"
        ListHeaderComponent={
          <>
            {archivedCount > 0 && !isArchive && !isSearching && (
              <MenuRow
                icon="archive-outline"
                title={t('producers.archiveTitle')}
                detail={t('common.producerCount', { count: archivedCount })}
                onPress={() => navigation.push('Producers', { isArchive: true })}
              />
            )}
            {producers.length > 0 && (
              <SectionHeader title={t('common.producerCount', { count: producers.length })} />
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyList
            isSearching={isSearching}
            isArchive={isArchive}
            canImport={canImport}
            onClearSearch={() => setQuery('')}
          />
        }
      />
      {!isArchive && (
        <FloatingButton
          label={t('producers.add')}
          onPress={() => navigation.navigate('ProducerForm')}
        />
      )}
    </Screen>
  );
};

export default ProducersScreen;
