import { useState } from 'react';

import { BottomSheet, Button } from '../../../components';
import { useTranslation } from '../../../translations';
import { isRangeInverted } from '../../shared/dayRangeFields';
import { countRows, listActiveFilterNames, useFilteredDays } from './controller';
import FilterFields from './FilterFields';
import ProducerPicker from './ProducerPicker';

/** @import { ReceiptFilter } from '../../../redux/selectors/receipts' */

const SheetActions = ({ filter, onApply }) => {
  const { t } = useTranslation();
  const matchCount = countRows(useFilteredDays(filter));

  return (
    <>
      <Button
        label={t('history.showReceipts', { count: matchCount })}
        disabled={isRangeInverted(filter)}
        onPress={() => onApply(filter)}
      />
      <Button
        variant="link"
        label={t('history.clearFilters')}
        disabled={listActiveFilterNames(filter).length === 0}
        onPress={() => onApply({ query: filter.query })}
      />
    </>
  );
};

/**
 * Edits a copy of the filter, which takes effect on `onApply`.
 * @param {object} props
 * @param {boolean} props.visible
 * @param {ReceiptFilter} props.filter
 * @param {(filter: ReceiptFilter) => void} props.onApply
 * @param {() => void} props.onClose
 * @returns {import('react').ReactNode}
 */
const FilterSheet = ({ visible, filter, onApply, onClose }) => {
  const { t } = useTranslation();
  const [changes, setChanges] = useState({});
  const [isPickingProducer, setIsPickingProducer] = useState(false);
  const editedFilter = { ...filter, ...changes };

  const addChanges = (newChanges) => setChanges({ ...changes, ...newChanges });

  const handleProducerSelect = (producerId) => {
    addChanges({ producerId });
    setIsPickingProducer(false);
  };

  if (isPickingProducer) {
    return (
      <BottomSheet
        visible={visible}
        title={t('common.producer')}
        onClose={() => setIsPickingProducer(false)}
      >
        <ProducerPicker onSelect={handleProducerSelect} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      visible={visible}
      title={t('history.filters')}
      onClose={onClose}
      onClosed={() => setChanges({})}
      footer={<SheetActions filter={editedFilter} onApply={onApply} />}
    >
      <FilterFields
        filter={editedFilter}
        onChange={addChanges}
        onSearchProducer={() => setIsPickingProducer(true)}
      />
    </BottomSheet>
  );
};

export default FilterSheet;
