import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';

import { AppText, EmptyState, MenuRow, SearchField } from '../../../components';
import { searchProducers } from '../../../redux/selectors/producers';
import { useTranslation } from '../../../translations';
import { useSearchableProducers } from '../../shared/hooks/useSearchableProducers';
import ProducerRow from '../../shared/producerRow';

// A sheet's content is not virtualised.
const MAX_ROW_COUNT = 20;

/**
 * Finds a producer by name, VAT number or plate. Archived producers have receipts, so they count.
 * @param {{onSelect: (producerId: string | null) => void}} props
 * @returns {import('react').ReactNode}
 */
const ProducerPicker = ({ onSelect }) => {
  const { t } = useTranslation();
  const producers = useSearchableProducers();
  const [query, setQuery] = useState('');
  const listQuery = useDeferredValue(query);
  const matches = useMemo(
    () => (listQuery ? searchProducers(producers, listQuery) : producers),
    [producers, listQuery],
  );
  const unlistedCount = matches.length - MAX_ROW_COUNT;

  return (
    // The minimum height keeps the search field still while the list shrinks.
    <View className="min-h-screen">
      <SearchField
        outlined
        autoFocus
        label={t('producers.search')}
        value={query}
        onChangeText={setQuery}
      />
      {listQuery === '' && (
        <MenuRow
          icon="account-group-outline"
          title={t('history.allProducers')}
          inset={false}
          chevron={false}
          onPress={() => onSelect(null)}
        />
      )}
      {matches.slice(0, MAX_ROW_COUNT).map((producer) => (
        <ProducerRow
          key={producer.id}
          producer={producer}
          inset={false}
          onPress={() => onSelect(producer.id)}
        />
      ))}
      {matches.length === 0 && (
        <View>
          <EmptyState illustration="search" message={t('history.noProducerMatches')} />
        </View>
      )}
      {unlistedCount > 0 && (
        <AppText color="textSecondary" className="pt-4 text-center">
          {t('history.moreProducers', { count: unlistedCount })}
        </AppText>
      )}
    </View>
  );
};

export default ProducerPicker;
