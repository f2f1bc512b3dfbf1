import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { filterDays, selectDays } from '../../../redux/selectors/receipts';
import { selectCompany } from '../../../redux/selectors/session';
import { exportReceipts } from '../../../redux/thunks/exports';
import { syncNow } from '../../../redux/thunks/sync';
import { useTranslation } from '../../../translations';
import { showToast } from '../../../utils/toast';
import { useConfirmation } from '../../shared/hooks/useConfirmation';
import { useErrorToast } from '../../shared/hooks/useErrorToast';
import { useToday } from '../../shared/hooks/useToday';
import { getRangesByPeriod } from './periods';

/** @typedef {{from: string, to: string}} Range */

/**
 * @typedef {object} RangeSelection
 * @property {string[]} periods
 * @property {string | null} period Null for a range of the user's own.
 * @property {Range} range
 * @property {(period: string) => void} selectPeriod
 * @property {(changes: Partial<Range>) => void} changeRange
 */

/** @returns {RangeSelection} */
export const useRangeSelection = () => {
  const today = useToday();
  const { seasonStart } = useSelector(selectCompany);
  const latestReceiptDay = useSelector((state) => selectDays(state)[0]?.day);
  const [{ period, customRange }, setSelection] = useState({ period: 'today' });
  const rangesByPeriod = getRangesByPeriod({ today, seasonStart, latestReceiptDay });
  const range = customRange ?? rangesByPeriod[period];

  return {
    periods: Object.keys(rangesByPeriod),
    period,
    range,
    selectPeriod: (newPeriod) => setSelection({ period: newPeriod }),
    changeRange: (changes) => setSelection({ period: null, customRange: { ...range, ...changes } }),
  };
};

/**
 * @typedef {object} ExportRun
 * @property {{step: 'syncing' | 'building', percent: number} | null} progress
 * @property {(request: {format: string, range: Range}) => Promise<void>} runExport
 * @property {object} confirmSheetProps For the question that follows a failed sync.
 */

/** @returns {ExportRun} */
export const useExportRun = () => {
  const { t } = useTranslation();
  const { dispatch, getState } = useStore();
  const navigation = useNavigation();
  const withErrorToast = useErrorToast();
  const { requestConfirmation, sheetProps } = useConfirmation();
  const [step, setStep] = useState(null);
  const [percent, setPercent] = useState(0);

  const syncAndExport = withErrorToast(async ({ format, range }) => {
    setStep('syncing');
    const isUpToDate = await dispatch(syncNow());
    if (!navigation.isFocused()) return;
    setStep(null);
    if (filterDays(selectDays(getState()), range).length === 0) {
      showToast(isUpToDate ? t('exports.nothingExported') : t('exports.nothingOnPhone'), 'info');
      return;
    }
    if (!isUpToDate && !(await requestConfirmation())) return;

    setStep('building');
    // Whole percents limit a season's hundreds of batches to 100 renders.
    const onProgress = (fraction) => setPercent(Math.round(fraction * 100));
    await dispatch(exportReceipts({ format, range, onProgress }));
  });

  const runExport = async (request) => {
    await syncAndExport(request);
    setStep(null);
    setPercent(0);
  };

  return { progress: step && { step, percent }, runExport, confirmSheetProps: sheetProps };
};
