import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';

import { name as appName } from '../../../app.json';
import { colors } from '../../../src/themes';
import { readProjectFile, ROOT_DIRECTORY } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (tagName) => tagName.startsWith('uses-permission'),
});

const readXml = (filePath) => xmlParser.parse(readProjectFile(filePath));

const listPermissions = (manifest) =>
  Object.keys(manifest)
    .filter((tagName) => tagName.startsWith('uses-permission'))
    .flatMap((tagName) => manifest[tagName]);

const readLibraryManifests = () => {
  const output = execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config'], {
    cwd: ROOT_DIRECTORY,
  });
  return Object.values(JSON.parse(output).dependencies).flatMap(({ platforms }) => {
    const { sourceDir } = platforms.android;
    return readdirSync(sourceDir, { recursive: true })
      .filter((filePath) => /^src\b.*AndroidManifest\w*\.xml$/.test(filePath))
      .map((filePath) => readXml(path.join(sourceDir, filePath)).manifest);
  });
};

const appManifest = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`).manifest;

describe('permissions', () => {
  const isRemoval = (permission) => permission['tools:node'] === 'remove';
  const getName = (permission) => permission['android:name'];
  const removedNames = listPermissions(appManifest).filter(isRemoval).map(getName);
  let declaredNames;

  beforeAll(() => {
    declaredNames = [appManifest, ...readLibraryManifests()]
      .flatMap(listPermissions)
      .filter((permission) => !isRemoval(permission))
      .map(getName);
  });

  it('keeps only network access and network state after merging the autolinked libraries', () => {
    const mergedNames = new Set(declaredNames.filter((name) => !removedNames.includes(name)));

    expect(mergedNames).toEqual(
      new Set(['android.permission.ACCESS_NETWORK_STATE', 'android.permission.INTERNET']),
    );
  });

  it('removes only permissions that a library declares', () => {
    expect(removedNames.filter((name) => !declaredNames.includes(name))).toEqual([]);
  });
});

describe('backup', () => {
  it('is turned off in the manifest', () => {
    expect(appManifest.application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes every storage domain from %s', (mode) => {
    const rules = readXml(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`);

    const domains = rules['data-extraction-rules'][mode].exclude.map(({ domain }) => domain);

    expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  });
});

it('takes usesCleartextTraffic from the build type', () => {
  expect(appManifest.application['android:usesCleartextTraffic']).toMatch(
    /^\$\{usesCleartextTraffic\}$/,
  );
});

it('starts the component that index.js registers', () => {
  expect(readProjectFile(`${MAIN_DIRECTORY}/java/gr/kantari/app/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

it('uses the theme colours for the icon and the launch screen', () => {
  const { resources } = readXml(`${MAIN_DIRECTORY}/res/values/colors.xml`);

  expect(resources.color).toEqual([
    { name: 'navy', '#text': colors.text },
    { name: 'sky_blue', '#text': colors.header },
  ]);
});
