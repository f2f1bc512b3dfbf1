import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { useThunkResult } from '../../shared/hooks/useThunkResult';
import { getPdfKey } from '../shared/pdfCache';

/** @returns {boolean} Whether the screen's opening transition has ended. */
export const useHasTransitionEnded = () => {
  const navigation = useNavigation();
  const [hasEnded, setHasEnded] = useState(false);
  useEffect(
    () => navigation.addListener('transitionEnd', ({ data }) => setHasEnded(!data.closing)),
    [navigation],
  );
  return hasEnded;
};

/**
 * Builds the PDF, and again whenever its content changes.
 * @param {import('@kantari/core').Receipt} receipt
 * @param {import('../shared/pdfCache').PdfCache} pdfCache
 * @param {boolean} canBuild
 * @returns {{pdf?: import('../../../redux/thunks/pdf').ReceiptPdf, error?: Error, reportViewError: (error: Error) => void, rebuildPdf: () => Promise<void>}}
 */
export const useReceiptPdf = (receipt, pdfCache, canBuild) => {
  const pdfKey = canBuild ? getPdfKey(receipt) : null;
  const thunk = useMemo(() => pdfKey && pdfCache.loadCurrentPdf(), [pdfKey, pdfCache]);
  const { value, error, isLoading, reload } = useThunkResult(thunk);
  const [viewFailure, setViewFailure] = useState(null);
  const pdf = isLoading ? undefined : value?.pdf;

  return {
    pdf,
    error: pdf && viewFailure?.uri === pdf.uri ? viewFailure.error : error,
    reportViewError: (viewError) => setViewFailure({ uri: pdf.uri, error: viewError }),
    rebuildPdf: () => {
      pdfCache.evictPdf();
      return reload();
    },
  };
};
