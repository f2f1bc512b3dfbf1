import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { issueReceipt } from '../../../redux/thunks/issuing';
import { useErrorToast } from '../../shared/hooks/useErrorToast';
import { replaceScreensAboveTabs } from '../../shared/openDraft';

// "Issue receipt" appears where "Finish" was, so the second tap of a double tap would reach it.
const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * @param {import('@react-navigation/stack').StackNavigationProp<object>} navigation
 * @param {string} draftId
 * @returns {{isReady: boolean, isAskingAboutDate: boolean, issueDraft: (options?: {isDateConfirmed: boolean}) => Promise<void>, closeDateWarning: () => void}}
 */
export const useIssuing = (navigation, draftId) => {
  const dispatch = useDispatch();
  const withErrorToast = useErrorToast();
  const [isReady, setIsReady] = useState(false);
  const [isAskingAboutDate, setIsAskingAboutDate] = useState(false);

  useEffect(() => {
    const timerId = setTimeout(() => setIsReady(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timerId);
  }, []);

  const issueDraft = withErrorToast(async (options) => {
    setIsAskingAboutDate(false);
    try {
      await dispatch(issueReceipt(draftId, options));
    } catch (error) {
      if (error.code !== 'implausible_clock') throw error;
      setIsAskingAboutDate(true);
      return;
    }
    replaceScreensAboveTabs(navigation, [
      { name: 'ReceiptDetail', params: { receiptId: draftId, isJustIssued: true } },
    ]);
  });

  return {
    isReady,
    isAskingAboutDate,
    issueDraft,
    closeDateWarning: () => setIsAskingAboutDate(false),
  };
};
