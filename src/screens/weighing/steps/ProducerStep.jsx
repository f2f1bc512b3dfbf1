import { useNavigation, useRoute } from '@react-navigation/native';
import { useDeferredValue, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { SectionList } from 'react-native';
import { useSelector } from 'react-redux';

import {
  BottomBar,
  Button,
  EmptyState,
  Screen,
  ScreenHeader,
  SearchField,
  SectionHeader,
} from '../../../components';
import { searchProducers, selectRecentProducers } from '../../../redux/selectors/producers';
import { useTranslation } from '../../../translations';
import { useSearchableProducers } from '../../shared/hooks/useSearchableProducers';
import ProducerRow from '../../shared/producerRow';

const renderSectionHeader = ({ section }) => <SectionHeader title={section.title} />;

const useProducerSections = (query) => {
  const { t } = useTranslation();
  const producers = useSearchableProducers();
  const recentProducers = useSelector(selectRecentProducers);

  return useMemo(() => {
    const activeProducers = producers.filter(({ archived }) => !archived);
    if (query) {
      const data = searchProducers(activeProducers, query);
      return [{ key: 'matches', title: t('common.producerCount', { count: data.length }), data }];
    }
    return [
      { key: 'recent', title: t('weighing.recentProducers'), data: recentProducers },
      {
        key: 'other',
        title: t('weighing.producersByName'),
        data: activeProducers.filter((producer) => !recentProducers.includes(producer)),
      },
    ];
  }, [producers, query, recentProducers, t]).filter(({ data }) => data.length > 0);
};

/**
 * Picks a producer, or adds one.
 * @param {object} props
 * @param {object} props.headerProps For the ScreenHeader.
 * @param {(producerId: string) => Promise<void>} props.onSelect
 * @returns {import('react').ReactNode}
 */
const ProducerStep = ({ headerProps, onSelect }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const sections = useProducerSections(deferredQuery);

  const addedProducerId = route.params?.addedProducerId;
  const selectAddedProducer = useEffectEvent((producerId) => {
    navigation.setParams({ addedProducerId: undefined });
    onSelect(producerId);
  });
  useEffect(() => {
    if (addedProducerId) selectAddedProducer(addedProducerId);
  }, [addedProducerId]);

  return (
    <Screen>
      <ScreenHeader {...headerProps}>
        {headerProps.children}
        <SearchField label={t('producers.search')} value={query} onChangeText={setQuery} />
      </ScreenHeader>
      <SectionList
        sections={sections}
        renderItem={({ item }) => (
          <ProducerRow producer={item} chevron onPress={() => onSelect(item.id)} />
        )}
        renderSectionHeader={renderSectionHeader}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
        ListEmptyComponent={
          deferredQuery ? (
            <EmptyState illustration="search" message={t('weighing.noProducerMatches')} />
          ) : (
            <EmptyState
              illustration="producers"
              title={t('weighing.noProducersTitle')}
              message={t('weighing.noProducersMessage')}
            />
          )
        }
      />
      <BottomBar>
        <Button
          variant={sections.length > 0 ? 'secondary' : 'primary'}
          icon="account-plus-outline"
          label={t('weighing.addProducer')}
          onPress={() => navigation.navigate('ProducerForm', { returnTo: route.name })}
        />
      </BottomBar>
    </Screen>
  );
};

export default ProducerStep;
