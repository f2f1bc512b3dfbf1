const DIRECTORIES_BY_PLATFORM = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };

/**
 * @param {{platform: string, arch: string}} host
 * @returns {string | null} Relative to the repository root. Null if hermes-compiler has no binary
 *   for the host, as for Linux on Arm.
 */
export const getHermescPath = ({ platform, arch }) => {
  const directory = DIRECTORIES_BY_PLATFORM[platform];
  if (!directory || (platform === 'linux' && arch !== 'x64')) return null;
  return `node_modules/hermes-compiler/hermesc/${directory}/hermesc`;
};
