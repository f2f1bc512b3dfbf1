import moment from 'moment';

import { createFormatters } from '../../../src/utils/format';

const english = createFormatters('en', 'Europe/Athens');
const greek = createFormatters('el', 'Europe/Athens');

describe('createFormatters', () => {
  it('writes a weight with Greek separators', () => {
    expect(greek.formatKg(1234.5)).toBe('1.234,5\u00A0kg');
  });

  it('writes an instant in the time zone of the company', () => {
    expect(english.formatDateTime('2026-10-31T22:30:00Z')).toBe('1 Nov 2026, 00:30');
  });

  it('keeps a calendar day in a time zone behind UTC', () => {
    expect(createFormatters('en', 'America/Los_Angeles').formatDay('2027-11-16')).toBe(
      'Tue 16 Nov',
    );
  });

  it('writes a Greek month in the genitive', () => {
    expect(greek.formatLongDay('2027-11-16')).toBe('Τρίτη 16 Νοεμβρίου');
  });

  it('leaves the global locale of moment unchanged', () => {
    greek.formatDate('2027-11-16');

    expect(moment.locale()).toBe('en');
  });

  it.each([
    ['2027-11-16T09:59:30Z', 'Just now'],
    ['2027-11-16T09:55:00Z', '5 minutes ago'],
    ['2027-11-16T09:00:00Z', '1 hour ago'],
    ['2027-11-15T10:00:00Z', '15 Nov 2027, 12:00'],
    ['2027-11-17T10:00:00Z', '17 Nov 2027, 12:00'],
  ])('writes %s, seen at 10:00 UTC on 16 November, as "%s"', (instant, expectedText) => {
    expect(english.formatRelativeTime(instant, '2027-11-16T10:00:00Z')).toBe(expectedText);
  });
});
