import { RefreshControl, ScrollView, View } from 'react-native';

import { AppText, BarChart, EmptyState, Screen, ScreenHeader } from '../../../../components';
import { usePullToSync } from '../../../shared/hooks/usePullToSync';
import SyncIndicator from '../../../sync/syncIndicator';
import NewReceiptButton from '../newReceiptButton';
import Breakdown from './Breakdown';
import Headline from './Headline';

/**
 * @typedef {object} Chart
 * @property {string} label
 * @property {{label: string, kg: number}[]} bars
 * @property {string} [note]
 */

const ChartSection = ({ chart: { label, bars, note } }) => (
  <View className="gap-1.5 px-5 py-3.5">
    <AppText role="heading" variant="label">
      {label}
    </AppText>
    <BarChart label={label} bars={bars} highlightedIndex={bars.findLastIndex(({ kg }) => kg > 0)} />
    {note ? (
      <AppText variant="caption" color="textSecondary">
        {note}
      </AppText>
    ) : null}
  </View>
);

/**
 * The layout that Today and Season share.
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.period The period in words.
 * @param {{from: string, to?: string}} props.range The period as a History filter.
 * @param {import('../../../../redux/selectors/summary').Summary} props.summary
 * @param {Chart} props.chart
 * @param {string} props.emptyMessage
 * @returns {import('react').ReactNode}
 */
const PeriodSummary = ({ title, period, range, summary, chart, emptyMessage }) => {
  const refreshProps = usePullToSync();

  return (
    <Screen>
      <ScreenHeader title={title} right={<SyncIndicator />} />
      <View className="flex-1">
        {/* Fills the gap between the header and the headline while iOS overscrolls. */}
        <View className="absolute left-0 right-0 top-0 h-1/2 bg-header" />
        <ScrollView
          contentContainerClassName="grow"
          refreshControl={<RefreshControl {...refreshProps} />}
        >
          <Headline period={period} summary={summary} />
          <View className="grow bg-white pb-20">
            {summary.receiptCount > 0 && <ChartSection chart={chart} />}
            {summary.days.length > 0 ? (
              <Breakdown summary={summary} range={range} />
            ) : (
              <EmptyState illustration="chart" message={emptyMessage} />
            )}
          </View>
        </ScrollView>
      </View>
      <NewReceiptButton />
    </Screen>
  );
};

export default PeriodSummary;
