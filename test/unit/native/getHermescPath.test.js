import { existsSync } from 'node:fs';
import path from 'node:path';

import { getHermescPath } from '../../../tools/bundle/getHermescPath.mjs';
import { ROOT_DIRECTORY } from './projectFiles';

it.each([
  ['linux', 'x64'],
  ['darwin', 'arm64'],
])('returns an installed binary for %s on %s', (platform, arch) => {
  expect(existsSync(path.join(ROOT_DIRECTORY, getHermescPath({ platform, arch })))).toBe(true);
});

it('returns null for Linux on Arm', () => {
  expect(getHermescPath({ platform: 'linux', arch: 'arm64' })).toBeNull();
});
