import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'tools'];

/**
 * Returns the modules of a bundle that must not ship in a release.
 * @param {string[]} sources The `sources` of the bundle's source map.
 * @param {string} rootDirectory
 * @returns {string[]} Paths relative to `rootDirectory`.
 */
export const findDevelopmentSources = (sources, rootDirectory) =>
  sources
    .map((source) => path.relative(rootDirectory, path.resolve(rootDirectory, source)))
    .filter((source) => {
      const segments = source.split(path.sep);
      return (
        !segments.includes('node_modules') &&
        segments.some((segment) => DEVELOPMENT_DIRECTORIES.includes(segment))
      );
    });
