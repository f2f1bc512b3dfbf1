import { sumKg } from '@kantari/core';
import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { SectionList, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, EmptyState, SectionHeader, SplitLine } from '../../../components';
import { selectHasPermission } from '../../../redux/selectors/session';
import { getDayNetKg } from '../../../redux/selectors/summary';
import { useFormat, useTranslation } from '../../../translations';
import ReceiptListRow from '../../receipts/shared/receiptListRow';
import { usePullToSync } from '../../shared/hooks/usePullToSync';
import { useToday } from '../../shared/hooks/useToday';
import { countRows, useFilteredDays } from './controller';

/** @import { ReceiptFilter } from '../../../redux/selectors/receipts' */

// Nativewind does not map contentContainerClassName on a SectionList.
const CONTENT_STYLE = { flexGrow: 1 };

const renderRow = ({ item }) => <ReceiptListRow row={item} currentDay={item.issuedOn} />;

const DayHeader = ({ day, rows, today }) => {
  const { formatDay, formatKg } = useFormat();
  const year = day.slice(0, 4);

  return (
    <SectionHeader
      title={today.startsWith(year) ? formatDay(day) : `${formatDay(day)} ${year}`}
      value={formatKg(getDayNetKg({ rows }))}
    />
  );
};

const MatchTotal = ({ days }) => {
  const { t } = useTranslation();
  const { formatKg } = useFormat();

  return (
    <View accessible aria-live="polite" className="px-5 py-3">
      <SplitLine end={<AppText variant="value">{formatKg(sumKg(days.map(getDayNetKg)))}</AppText>}>
        <AppText variant="rowTitle">{t('common.receiptCount', { count: countRows(days) })}</AppText>
      </SplitLine>
    </View>
  );
};

const EmptyHistory = ({ isFiltered, onClearFilter }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWeigh = useSelector((state) => selectHasPermission(state, 'weigh'));

  return isFiltered ? (
    <EmptyState
      illustration="search"
      title={t('history.noMatchTitle')}
      message={t('history.noMatchMessage')}
      actionLabel={t('history.showAll')}
      onAction={onClearFilter}
    />
  ) : (
    <EmptyState
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
      actionLabel={canWeigh ? t('weighing.newReceipt') : undefined}
      actionIcon="plus"
      actionVariant="primary"
      onAction={() => navigation.navigate('NewReceipt')}
    />
  );
};

/**
 * The receipts that match a filter, grouped by day.
 * @param {{filter: ReceiptFilter, onChangeFilter: (filter: ReceiptFilter) => void}} props
 * @returns {import('react').ReactNode}
 */
const ReceiptList = ({ filter, onChangeFilter }) => {
  const today = useToday();
  const refreshProps = usePullToSync();
  const days = useFilteredDays(filter);
  const sections = useMemo(() => days.map(({ day, rows }) => ({ key: day, data: rows })), [days]);
  const isFiltered = Object.values(filter).some(Boolean);

  const renderDayHeader = ({ section }) => (
    <DayHeader day={section.key} rows={section.data} today={today} />
  );

  return (
    <SectionList
      // Another filter is another list, which starts at its top.
      key={JSON.stringify(filter)}
      sections={sections}
      renderItem={renderRow}
      renderSectionHeader={renderDayHeader}
      ListHeaderComponent={isFiltered && days.length > 0 ? <MatchTotal days={days} /> : null}
      ListEmptyComponent={
        <EmptyHistory isFiltered={isFiltered} onClearFilter={() => onChangeFilter({})} />
      }
      stickySectionHeadersEnabled
      windowSize={9}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
      {...refreshProps}
    />
  );
};

export default memo(ReceiptList);
