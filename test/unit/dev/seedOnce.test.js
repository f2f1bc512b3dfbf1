import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { seedOnce } from '../../../dev/seed/seedOnce.mjs';
import { queryDatabase } from '../../../dev/services/database.mjs';

jest.mock('../../../dev/seed/index.mjs', () => ({ seedDemoData: jest.fn() }));
jest.mock('../../../dev/services/database.mjs', () => ({ queryDatabase: jest.fn() }));

const { seedDemoData } = jest.requireMock('../../../dev/seed/index.mjs');
let mediaDirectory;

beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(console, 'log').mockImplementation();
  mediaDirectory = await mkdtemp(path.join(tmpdir(), 'kantari-media-'));
});

afterEach(() => rm(mediaDirectory, { recursive: true }));

const runSeedOnce = async ({ hasMarker, hasPhotoFiles }) => {
  queryDatabase.mockResolvedValue([{ marker: hasMarker ? 'dev_seed' : null }]);
  if (hasPhotoFiles) await mkdir(path.join(mediaDirectory, 'company'));
  await seedOnce({ environment: { MEDIA_DIRECTORY: mediaDirectory } });
};

it('seeds a database without the marker', async () => {
  await runSeedOnce({ hasMarker: false, hasPhotoFiles: true });

  expect(seedDemoData).toHaveBeenCalledTimes(1);
});

it('does not seed again after a completed run', async () => {
  await runSeedOnce({ hasMarker: true, hasPhotoFiles: true });

  expect(seedDemoData).not.toHaveBeenCalled();
});

it('seeds again when the database has the marker and the media directory is empty', async () => {
  await runSeedOnce({ hasMarker: true, hasPhotoFiles: false });

  expect(seedDemoData).toHaveBeenCalledTimes(1);
});
