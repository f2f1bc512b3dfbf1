import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectTimeZone } from '../../../redux/selectors/session';
import { selectDaySummary } from '../../../redux/selectors/summary';
import { useFormat, useTranslation } from '../../../translations';
import { useToday } from '../../shared/hooks/useToday';
import PeriodSummary from '../shared/periodSummary';
import { getHourlyBars } from './controller';

/** @returns {import('react').ReactNode} */
const TodayScreen = () => {
  const { t } = useTranslation();
  const { formatLongDay } = useFormat();
  const today = useToday();
  const timeZone = useSelector(selectTimeZone);
  const summary = useSelector((state) => selectDaySummary(state, today));
  const rows = summary.days[0]?.rows;
  const bars = useMemo(() => getHourlyBars(rows ?? [], timeZone), [rows, timeZone]);

  return (
    <PeriodSummary
      title={t('summary.today')}
      period={formatLongDay(today)}
      range={{ from: today, to: today }}
      summary={summary}
      chart={{ label: t('summary.byHour'), bars }}
      emptyMessage={t('summary.emptyToday')}
    />
  );
};

export default TodayScreen;
