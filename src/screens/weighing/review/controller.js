import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { issueReceipt } from '../../../redux/thunks/issuing';
import { useErrorToast } from '../../shared/hooks/useErrorToast';
import { replaceScreensAboveTabs } from '../../shared/openDraft';

/**
 * @param {import('@react-navigation/stack').StackNavigationProp<object>} navigation
 * @param {string} draftId
 * @returns {{isAskingAboutDate: boolean, issueDraft: (options?: {isDateConfirmed: boolean}) => Promise<void>, closeDateWarning: () => void}}
 */
export const useIssuing = (navigation, draftId) => {
  const dispatch = useDispatch();
  const withErrorToast = useErrorToast();
  const [isAskingAboutDate, setIsAskingAboutDate] = useState(false);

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
    isAskingAboutDate,
    issueDraft,
    closeDateWarning: () => setIsAskingAboutDate(false),
  };
};
