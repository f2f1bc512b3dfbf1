// Runs every step of a release build that needs neither Xcode nor the Android SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { findDevelopmentSources } from './findDevelopmentSources.mjs';
import { getHermescPath } from './getHermescPath.mjs';

const PLATFORMS = ['android', 'ios'];
const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const REACT_NATIVE_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');

const runProgram = (programPath, programArguments) =>
  execFileSync(programPath, programArguments, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });

const runReactNative = (command, options = {}) =>
  runProgram(process.execPath, [
    REACT_NATIVE_CLI_PATH,
    command,
    ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, String(value)]),
  ]);

const checkAutolinking = () => {
  const libraries = Object.values(JSON.parse(runReactNative('config')).dependencies);
  for (const { name, platforms } of libraries) {
    const missingPlatform = PLATFORMS.find((platform) => !platforms[platform]);
    if (missingPlatform) throw new Error(`${name} is not autolinked on ${missingPlatform}`);
  }
  console.log(`autolinking: ${libraries.length} libraries`);
};

const generateNativeCode = () => {
  runReactNative('codegen', { outputPath: path.join(OUTPUT_DIRECTORY, 'codegen') });
  console.log('codegen: done');
};

const buildBundle = (platform) => {
  const platformDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(platformDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(platformDirectory, 'index.hbc');
  mkdirSync(platformDirectory, { recursive: true });

  runReactNative('bundle', {
    platform,
    dev: false,
    // As in the native builds, which leave optimisation to hermesc.
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': platformDirectory,
    'max-workers': 2,
  });

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = findDevelopmentSources(sources, ROOT_DIRECTORY);
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${developmentSources.join(', ')}`);
  }

  const hermescPath = getHermescPath(process);
  if (!hermescPath) {
    console.warn(`${platform}: not compiled, no hermesc for ${process.platform}-${process.arch}`);
    return;
  }
  runProgram(hermescPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${megabytes} MB of Hermes bytecode`);
};

try {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  checkAutolinking();
  generateNativeCode();
  PLATFORMS.forEach(buildBundle);
} catch (error) {
  if (error.stdout) console.error(error.stdout);
  console.error(error.message);
  process.exitCode = 1;
}
