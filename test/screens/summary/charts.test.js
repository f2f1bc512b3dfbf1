import { getWeeklyTotals } from '../../../src/screens/summary/season/controller';
import { getHourlyBars } from '../../../src/screens/summary/today/controller';

const hasWeight = ({ kg }) => kg > 0;
const buildDay = (day, netTotalKg) => ({ day, rows: [{ netTotalKg, weighingCount: 1 }] });

describe('getHourlyBars', () => {
  it('adds the receipts of a local hour without a floating-point error', () => {
    const rows = [
      { issuedAt: '2026-11-16T08:00:00Z', netTotalKg: 0.1 },
      { issuedAt: '2026-11-16T08:59:59Z', netTotalKg: 0.2 },
    ];

    expect(getHourlyBars(rows, 'Europe/Athens').filter(hasWeight)).toEqual([
      { label: '10', kg: 0.3 },
    ]);
  });

  it('follows the clock on the day when summer time ends', () => {
    const rows = [
      { issuedAt: '2026-10-24T22:30:00Z', netTotalKg: 100 },
      { issuedAt: '2026-10-25T21:30:00Z', netTotalKg: 200 },
    ];

    expect(getHourlyBars(rows, 'Europe/Athens').filter(hasWeight)).toEqual([
      { label: '01', kg: 100 },
      { label: '23', kg: 200 },
    ]);
  });
});

describe('getWeeklyTotals', () => {
  it('starts each week on Monday', () => {
    const days = [
      buildDay('2026-11-16', 100),
      buildDay('2026-11-15', 20),
      buildDay('2026-11-09', 3),
    ];

    expect(getWeeklyTotals(days, '2026-11-16').weeks.filter(hasWeight)).toEqual([
      { monday: '2026-11-09', kg: 23 },
      { monday: '2026-11-16', kg: 100 },
    ]);
  });

  it.each(['2999-12-31', '1970-01-01'])('leaves a receipt dated %s out of the weeks', (day) => {
    const days = [buildDay(day, 7), buildDay('2026-11-16', 100)];

    const { weeks, excludedKg } = getWeeklyTotals(days, '2026-11-16');

    expect(weeks).toHaveLength(8);
    expect(excludedKg).toBe(7);
  });

  it('starts at the current week when every receipt is dated in the future', () => {
    const { weeks } = getWeeklyTotals([buildDay('2999-12-31', 7)], '2026-11-18');

    expect(weeks[0]).toEqual({ monday: '2026-11-16', kg: 0 });
  });
});
