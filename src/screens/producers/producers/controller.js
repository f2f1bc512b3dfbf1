import { useDeferredValue, useMemo, useState } from 'react';

import { searchProducers } from '../../../redux/selectors/producers';
import { useSearchableProducers } from '../../shared/hooks/useSearchableProducers';

/**
 * A search of the main list also finds archived producers, after the active ones.
 * @param {boolean} isArchive
 * @returns {{query: string, setQuery: (query: string) => void, isSearching: boolean, producers: import('@kantari/core').Producer[], archivedCount: number}}
 */
export const useProducerList = (isArchive) => {
  const allProducers = useSearchableProducers();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  const list = useMemo(() => {
    const matches = deferredQuery ? searchProducers(allProducers, deferredQuery) : allProducers;
    const activeProducers = matches.filter(({ archived }) => !archived);
    const archivedProducers = matches.filter(({ archived }) => archived);
    const mainList = deferredQuery ? activeProducers.concat(archivedProducers) : activeProducers;
    return {
      producers: isArchive ? archivedProducers : mainList,
      archivedCount: archivedProducers.length,
    };
  }, [allProducers, deferredQuery, isArchive]);

  return { query, setQuery, isSearching: deferredQuery !== '', ...list };
};
