import { useSelector } from 'react-redux';

import { selectCompany } from '../../../redux/selectors/session';
import { selectSeasonSummary } from '../../../redux/selectors/summary';
import { useFormat, useTranslation } from '../../../translations';
import { useToday } from '../../shared/hooks/useToday';
import PeriodSummary from '../shared/periodSummary';
import { getWeeklyTotals } from './controller';

/** @returns {import('react').ReactNode} */
const SeasonScreen = () => {
  const { t } = useTranslation();
  const { formatDate, formatDayMonth, formatKg } = useFormat();
  const today = useToday();
  const { seasonStart } = useSelector(selectCompany);
  const summary = useSelector(selectSeasonSummary);
  const { weeks, excludedKg } = getWeeklyTotals(summary.days, today);

  const chart = {
    label: t('summary.byWeek'),
    bars: weeks.map(({ monday, kg }) => ({ label: formatDayMonth(monday), kg })),
    note: excludedKg > 0 ? t('summary.outsideChart', { weight: formatKg(excludedKg) }) : undefined,
  };

  return (
    <PeriodSummary
      title={t('summary.season')}
      period={t('summary.seasonStart', { date: formatDate(seasonStart) })}
      range={{ from: seasonStart }}
      summary={summary}
      chart={chart}
      emptyMessage={t('summary.emptySeason')}
    />
  );
};

export default SeasonScreen;
