import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { selectProducers, startSearchIndexing } from '../../../redux/selectors/producers';

/**
 * Selects the producers for a screen that has a search field, and indexes them before it is used.
 * @returns {import('@kantari/core').Producer[]}
 */
export const useSearchableProducers = () => {
  const producers = useSelector(selectProducers);
  useEffect(() => startSearchIndexing(producers), [producers]);
  return producers;
};
