import fc from 'fast-check';

import { getVatErrorCode, normalizeVat } from '../src/index.js';
import { PROPERTY_OPTIONS } from './propertyOptions.js';

describe('normalizeVat', () => {
  it.each(['EL123456783', 'el 123 456 783', 'GR123456783', 'ΕΛ123456783', 'ελ-123456783'])(
    'turns %j into 123456783',
    (text) => {
      expect(normalizeVat(text)).toBe('123456783');
    },
  );

  it('does not pad a short number', () => {
    expect(normalizeVat('12345670')).toBe('12345670');
  });

  it('keeps every digit whatever the prefix and spacing', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^ ?(EL|el|GR|ΕΛ)?( ?\d){9} ?$/), (text) => {
        expect(normalizeVat(text)).toBe(text.replace(/\D/g, ''));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getVatErrorCode', () => {
  it.each(['123456783', '147258367', '100000090', '100000040', '012345670', '001234569'])(
    'accepts %s',
    (vat) => {
      expect(getVatErrorCode(vat)).toBeNull();
    },
  );

  it.each(['12345670', '1234567830', '12345678O', ''])('returns vatLength for %j', (vat) => {
    expect(getVatErrorCode(vat)).toBe('vatLength');
  });

  it.each(['123456789', '213456783', '000000000'])('returns vatCheckDigit for %s', (vat) => {
    expect(getVatErrorCode(vat)).toBe('vatCheckDigit');
  });

  it('accepts exactly one check digit for any eight digits but all zeros', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 99_999_999 }), (number) => {
        const candidates = [...'0123456789'].map((digit) => `${number}${digit}`.padStart(9, '0'));

        expect(candidates.filter((vat) => getVatErrorCode(vat) === null)).toHaveLength(1);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
