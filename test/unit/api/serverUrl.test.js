import { parseServerUrl } from '../../../src/api/serverUrl';

const RELEASE_CONFIG = { isCleartextAllowed: false };

describe('parseServerUrl', () => {
  it.each([
    ['receipts.example.gr', 'https://receipts.example.gr'],
    [' HTTPS://Receipts.Example.gr/ ', 'https://receipts.example.gr'],
    ['example.gr:8443/Kantari/', 'https://example.gr:8443/Kantari'],
  ])('normalizes "%s"', (address, expectedUrl) => {
    expect(parseServerUrl(address, RELEASE_CONFIG)).toBe(expectedUrl);
  });

  it.each(['', 'two words', 'ftp://example.gr', 'nikos@example.gr'])('refuses "%s"', (address) => {
    expect(() => parseServerUrl(address, RELEASE_CONFIG)).toThrow('is not an HTTP URL');
  });

  it('refuses HTTP in a release build', () => {
    expect(() => parseServerUrl('HTTP://example.gr', RELEASE_CONFIG)).toThrow('must use HTTPS');
  });

  it('accepts HTTP in a debug build', () => {
    expect(parseServerUrl('http://localhost:3000', { isCleartextAllowed: true })).toBe(
      'http://localhost:3000',
    );
  });
});
