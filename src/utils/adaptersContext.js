import { createContext, useContext } from 'react';

export const AdaptersContext = createContext(null);

/** @returns {import('../adapters/types').Adapters} */
export const useAdapters = () => useContext(AdaptersContext);
