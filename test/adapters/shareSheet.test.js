import Share from 'react-native-share';

import { shareSheet } from '../../src/adapters/shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = {
  uri: 'file:///cache/R-2027-0143.pdf',
  fileName: 'R-2027-0143.pdf',
  mimeType: 'application/pdf',
};

const mockShareResult = ({ success }) =>
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (!success && failOnCancel) throw new Error('User did not share');
    return { success };
  });

it('passes the file URI and its MIME type', async () => {
  mockShareResult({ success: true });

  await shareSheet.shareFile(FILE);

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'file:///cache/R-2027-0143.pdf', type: 'application/pdf' }),
  );
});

it('returns true when the user chooses an app', async () => {
  mockShareResult({ success: true });

  expect(await shareSheet.shareFile(FILE)).toBe(true);
});

it('returns false when the user cancels', async () => {
  mockShareResult({ success: false });

  expect(await shareSheet.shareFile(FILE)).toBe(false);
});

it('rejects when the share sheet cannot open', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));

  await expect(shareSheet.shareFile(FILE)).rejects.toThrow('not_available');
});
