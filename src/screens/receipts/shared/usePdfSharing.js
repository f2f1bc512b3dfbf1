import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOnline } from '../../../redux/selectors/sync';
import { shareReceiptPdf } from '../../../redux/thunks/pdf';
import { useTranslation } from '../../../translations';
import { useConfirmation } from '../../shared/hooks/useConfirmation';
import { useErrorToast } from '../../shared/hooks/useErrorToast';
import { createPdfCache } from './pdfCache';

/**
 * Shares the PDF of a receipt's current number and revision, and asks first if it lacks photos.
 * @param {string} receiptId
 * @returns {{pdfCache: import('./pdfCache').PdfCache, sharePdf: () => Promise<void>, confirmSheetProps: object}}
 */
export const usePdfSharing = (receiptId) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const withErrorToast = useErrorToast();
  const isOnline = useSelector(selectIsOnline);
  const pdfCache = useMemo(() => createPdfCache(receiptId), [receiptId]);
  const { requestConfirmation, sheetProps } = useConfirmation();
  const [missingPhotoCount, setMissingPhotoCount] = useState(0);

  const sharePdf = withErrorToast(async () => {
    if (isOnline) pdfCache.evictIncompletePdf();
    const { pdf: checkedPdf } = await dispatch(pdfCache.loadCurrentPdf());
    if (!navigation.isFocused()) return;
    setMissingPhotoCount(checkedPdf.missingPhotoCount);
    if (checkedPdf.missingPhotoCount > 0 && !(await requestConfirmation())) return;

    // The receipt may have changed while the question was open.
    const { receipt, pdf } = await dispatch(pdfCache.loadCurrentPdf());
    await dispatch(shareReceiptPdf(receipt, pdf));
  });

  return {
    pdfCache,
    sharePdf,
    confirmSheetProps: {
      ...sheetProps,
      title: t('receipt.pdf.incompleteTitle'),
      message: t('receipt.pdf.missingPhotos', { count: missingPhotoCount }),
      confirmLabel: t('receipt.pdf.shareAnyway'),
    },
  };
};
