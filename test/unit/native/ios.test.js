import { name as appName } from '../../../app.json';
import { version } from '../../../package.json';
import { fontFamilies } from '../../../src/themes';
import { readProjectFile } from './projectFiles';

const infoPlist = readProjectFile('ios/Kantari/Info.plist');
const xcodeProject = readProjectFile('ios/Kantari.xcodeproj/project.pbxproj');
const fontFileNames = Object.values(fontFamilies).map((family) => `${family}.ttf`);

it('declares no usage description other than the camera', () => {
  expect(infoPlist.match(/\w+UsageDescription/g)).toEqual(['NSCameraUsageDescription']);
});

it.each([
  ['en', 'scale'],
  ['el', 'ζυγαριά'],
])('has the camera description in %s', (language, expectedWord) => {
  expect(readProjectFile(`ios/Kantari/${language}.lproj/InfoPlist.strings`)).toMatch(
    new RegExp(`^"NSCameraUsageDescription" = ".*${expectedWord}.*";$`, 'm'),
  );
});

it('has no App Transport Security exception that a release would inherit', () => {
  expect(infoPlist).not.toContain('NSAppTransportSecurity');
});

it.each([...fontFileNames, 'MaterialDesignIcons.ttf'])('registers the font %s', (fileName) => {
  expect(infoPlist).toContain(`<string>${fileName}</string>`);
});

it.each(fontFileNames)('copies %s into the app', (fileName) => {
  expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
});

it('has the version of package.json in both configurations', () => {
  expect(xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([version, version]);
});

it('starts the component that index.js registers', () => {
  expect(readProjectFile('ios/Kantari/AppDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});
