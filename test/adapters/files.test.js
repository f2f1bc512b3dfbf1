import { randomBytes } from 'node:crypto';

import { Platform } from 'react-native';

import { files } from '../../src/adapters/files';
import { ASSETS_DIRECTORY, disk, mkdir, unlink } from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./fakeFileSystem'));

const HOUR_MS = 60 * 60 * 1000;
const TEMPORARY_PATH = '/app data/cache/new.jpg';
const TEMPORARY_URI = 'file:///app%20data/cache/new.jpg';
const STORED_PATH = '/app data/documents/photos/a.jpg';
const STORED_URI = 'file:///app%20data/documents/photos/a.jpg';

beforeEach(() => disk.reset());

afterEach(() => jest.useRealTimers());

describe('computeChecksum', () => {
  it('returns the SHA-256 of the file behind a percent-encoded URI', async () => {
    disk.addFile(TEMPORARY_PATH, 'abc');

    expect(await files.computeChecksum(TEMPORARY_URI)).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });
});

describe('moveFile', () => {
  it('moves the file into a directory that does not exist yet', async () => {
    disk.addFile(TEMPORARY_PATH, 'new');

    await files.moveFile(TEMPORARY_URI, 'photos/a.jpg');

    expect(disk.listFilePaths()).toEqual([STORED_PATH]);
  });

  it('replaces an existing file', async () => {
    disk.addFile(TEMPORARY_PATH, 'new');
    disk.addFile(STORED_PATH, 'old');

    await files.moveFile(TEMPORARY_URI, 'photos/a.jpg');

    expect(disk.readUri(STORED_URI).toString()).toBe('new');
  });

  it('keeps the existing file when the source is missing', async () => {
    disk.addFile(STORED_PATH, 'old');

    await expect(files.moveFile(TEMPORARY_URI, 'photos/a.jpg')).rejects.toThrow(TEMPORARY_URI);
    expect(disk.readUri(STORED_URI).toString()).toBe('old');
  });

  it('excludes the directory from iOS backups', async () => {
    disk.addFile(TEMPORARY_PATH, 'new');

    await files.moveFile(TEMPORARY_URI, 'photos/a.jpg');

    expect(mkdir).toHaveBeenLastCalledWith('/app data/documents/photos', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });
});

describe('readFile', () => {
  it('returns bytes that are not valid UTF-8 unchanged', async () => {
    disk.addFile(STORED_PATH, [0xff, 0xd8, 0x00, 0x80]);

    expect(await files.readFile('photos/a.jpg')).toEqual(Uint8Array.of(0xff, 0xd8, 0x00, 0x80));
  });
});

describe('deleteFile', () => {
  it('deletes the file', async () => {
    disk.addFile(STORED_PATH, 'old');

    await files.deleteFile('photos/a.jpg');

    expect(await files.hasFile('photos/a.jpg')).toBe(false);
  });

  it('resolves for a missing file', async () => {
    await expect(files.deleteFile('photos/a.jpg')).resolves.toBeUndefined();
  });

  it('rejects when the file remains', async () => {
    disk.addFile(STORED_PATH, 'old');
    unlink.mockRejectedValueOnce(new Error('Read-only file system'));

    await expect(files.deleteFile('photos/a.jpg')).rejects.toThrow('Read-only file system');
  });
});

describe('listFiles', () => {
  it('returns names and modification times in milliseconds', async () => {
    disk.addFile(STORED_PATH, 'old', new Date(1_800_000_000_000));

    expect(await files.listFiles('photos')).toEqual([
      { name: 'a.jpg', modifiedAt: 1_800_000_000_000 },
    ]);
  });

  it('omits subdirectories', async () => {
    disk.addFile('/app data/documents/photos/company/a.jpg', 'old');

    expect(await files.listFiles('photos')).toEqual([]);
  });

  it('returns an empty list for a missing directory', async () => {
    expect(await files.listFiles('photos')).toEqual([]);
  });
});

describe('createPhotoPart', () => {
  it('returns the URI, name and type that a multipart upload requires', async () => {
    disk.addFile(STORED_PATH, 'old');

    expect(await files.createPhotoPart('photos/a.jpg')).toEqual({
      uri: STORED_URI,
      name: 'photo.jpg',
      type: 'image/jpeg',
    });
  });

  it('rejects for a missing file', async () => {
    await expect(files.createPhotoPart('photos/a.jpg')).rejects.toThrow(
      'path does not exist: photos/a.jpg',
    );
  });
});

describe('writeTemporaryFile', () => {
  it('returns a URI under the cache directory that ends with fileName', async () => {
    const uri = await files.writeTemporaryFile('R-2027-0143.pdf', 'content');

    expect(uri).toMatch(/^file:\/\/\/app%20data\/cache\/.+\/R-2027-0143\.pdf$/);
  });

  it('writes a string as UTF-8 with its BOM', async () => {
    const uri = await files.writeTemporaryFile('export.csv', '\uFEFFΩ');

    expect(disk.readUri(uri).toString('hex')).toBe('efbbbfcea9');
  });

  it('writes more bytes than a function call accepts as arguments', async () => {
    const bytes = randomBytes(1_000_001);

    const uri = await files.writeTemporaryFile('export.xlsx', new Uint8Array(bytes));

    expect(disk.readUri(uri).equals(bytes)).toBe(true);
  });

  it('keeps a 23-hour-old file of the same name unchanged', async () => {
    jest.useFakeTimers();
    const firstUri = await files.writeTemporaryFile('receipt.pdf', 'revision 1');
    jest.advanceTimersByTime(23 * HOUR_MS);

    await files.writeTemporaryFile('receipt.pdf', 'revision 2');

    expect(disk.readUri(firstUri).toString()).toBe('revision 1');
  });

  it('deletes a 25-hour-old file', async () => {
    jest.useFakeTimers();
    await files.writeTemporaryFile('old.pdf', 'content');
    jest.advanceTimersByTime(25 * HOUR_MS);

    await files.writeTemporaryFile('new.pdf', 'content');

    expect(disk.listFilePaths()).toEqual([expect.stringMatching(/new\.pdf$/)]);
  });
});

describe('readFont', () => {
  it.each([
    ['android', `${ASSETS_DIRECTORY}/fonts/Manrope-Bold.ttf`],
    ['ios', '/Kantari.app/Manrope-Bold.ttf'],
  ])('on %s reads %s', async (platform, fontPath) => {
    jest.replaceProperty(Platform, 'OS', platform);
    disk.addFile(fontPath, [0x00, 0x01, 0xfe]);

    expect(await files.readFont('Manrope-Bold.ttf')).toEqual(Uint8Array.of(0x00, 0x01, 0xfe));
  });
});
