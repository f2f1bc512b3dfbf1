import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { LANGUAGES } from '@kantari/core';

import { buildServer } from '../../test/support/harness/index.mjs';
import { AREA_NAMES, captureArea } from './captureArea.mjs';
import { writeContactSheet } from './contactSheet.mjs';
import { writeReadmeImage } from './readmeImage.mjs';
import { withDemo } from './withDemo.mjs';

const OUTPUT_DIRECTORY = 'screenshots';
const README_IMAGE_PATH = 'docs/images/screens.png';
const CONCURRENT_AREA_COUNT = 3;
const USAGE = `Usage: npm run screenshots -- [--areas a,b] [--readme]
  --areas   Captures only these of ${AREA_NAMES.join(', ')}.
  --readme  Writes only ${README_IMAGE_PATH}.`;

const parseFlags = () => {
  try {
    const { values } = parseArgs({
      options: { areas: { type: 'string' }, readme: { type: 'boolean' } },
    });
    const areaNames = [...new Set(values.areas?.split(',') ?? AREA_NAMES)];
    const unknownName = areaNames.find((name) => !AREA_NAMES.includes(name));
    if (unknownName !== undefined) throw new Error(`--areas has the unknown area "${unknownName}"`);
    return { areaNames, isReadme: values.readme };
  } catch (error) {
    console.error(`${error.message}\n${USAGE}`);
    return process.exit(2);
  }
};

const getAreaDirectory = (areaName) => path.join(OUTPUT_DIRECTORY, areaName);

const listDefects = (pictures) =>
  pictures.flatMap(({ filePath, defects }) => defects.map((defect) => `${filePath}: ${defect}`));

const captureAreas = async (demo, areaNames) => {
  const pictures = [];
  // The workers share one iterator, so each takes the next area when it is free.
  const remainingNames = areaNames.values();
  const runWorker = async () => {
    for (const areaName of remainingNames) {
      const areaPictures = await captureArea(demo, areaName, getAreaDirectory(areaName));
      pictures.push(...areaPictures);
      console.log(`Captured ${areaName} (${demo.language})`);
      listDefects(areaPictures).forEach((line) => console.error(line));
    }
  };
  await Promise.all(Array.from({ length: CONCURRENT_AREA_COUNT }, runWorker));
  return pictures;
};

const writeScreenshots = async (areaNames) => {
  for (const name of areaNames) await rm(getAreaDirectory(name), { recursive: true, force: true });

  const pictures = [];
  for (const language of LANGUAGES) {
    pictures.push(...(await withDemo(language, (demo) => captureAreas(demo, areaNames))));
  }
  for (const name of areaNames) {
    const areaPictures = pictures.filter(({ areaName }) => areaName === name);
    await writeContactSheet(areaPictures, `${getAreaDirectory(name)}.png`);
  }

  const defectCount = listDefects(pictures).length;
  console.log(`${pictures.length} pictures in ${OUTPUT_DIRECTORY}/, ${defectCount} defects`);
  if (defectCount > 0) process.exitCode = 1;
};

const { areaNames, isReadme } = parseFlags();
await buildServer();
if (isReadme) await withDemo('en', (demo) => writeReadmeImage(demo, README_IMAGE_PATH));
else await writeScreenshots(areaNames);
