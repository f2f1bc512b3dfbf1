import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { IconButton, Screen, ScreenHeader, SearchField } from '../../../components';
import { useTranslation } from '../../../translations';
import SyncIndicator from '../../sync/syncIndicator';
import { listActiveFilterNames, useHistoryFilter } from './controller';
import FilterChips from './FilterChips';
import FilterSheet from './FilterSheet';
import ReceiptList from './ReceiptList';

/**
 * Every receipt, with search and filters. Param: `filter`.
 * @param {import('@react-navigation/bottom-tabs').BottomTabScreenProps<object>} props
 * @returns {import('react').ReactNode}
 */
const HistoryScreen = ({ route }) => {
  const { t } = useTranslation();
  const { filter, listFilter, setFilter } = useHistoryFilter(route.params?.filter);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const activeFilterCount = listActiveFilterNames(filter).length;

  const openSheet = () => {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  };

  const applyFilter = (newFilter) => {
    setFilter(newFilter);
    setIsSheetVisible(false);
  };

  return (
    <Screen>
      <ScreenHeader title={t('history.title')} right={<SyncIndicator />}>
        <View className="flex-row gap-3">
          <SearchField
            label={t('history.search')}
            value={filter.query ?? ''}
            onChangeText={(query) => setFilter({ ...filter, query })}
            autoCapitalize="characters"
            className="flex-1"
          />
          <IconButton
            variant="white"
            icon="tune-variant"
            label={t('history.filters')}
            badge={activeFilterCount}
            onPress={openSheet}
          />
        </View>
        {activeFilterCount > 0 && (
          <FilterChips
            filter={filter}
            onRemove={(name) => setFilter({ ...filter, [name]: null })}
          />
        )}
      </ScreenHeader>
      <ReceiptList filter={listFilter} onChangeFilter={setFilter} />
      <FilterSheet
        visible={isSheetVisible}
        filter={filter}
        onApply={applyFilter}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
};

export default HistoryScreen;
