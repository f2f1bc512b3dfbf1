import { readFile } from 'node:fs/promises';

/** @typedef {string | {name: string, mimeType: string, buffer: Buffer}} InputFile A path or content. */

/**
 * Operates the stand-ins. The camera and date functions act on a dialog that the app has opened.
 * The others take the action that opens theirs, since the browser reports it only to a listener.
 * @typedef {object} Phone
 * @property {import('playwright-core').Page} page
 * @property {(photo: {displayText?: string, file?: InputFile, terminatesApp?: boolean}) => Promise<void>} takePhoto
 *   With neither `displayText` nor `file`, the photo has no display.
 * @property {(code: 'empty_photo' | 'camera_denied') => Promise<void>} failCamera
 * @property {(day: string) => Promise<void>} pickDate Takes `YYYY-MM-DD`.
 * @property {(file: InputFile, openPicker: () => Promise<unknown>) => Promise<void>} pickDocument
 * @property {(share: () => Promise<unknown>) => Promise<{fileName: string, content: Buffer}>} receiveSharedFile
 * @property {(isOn: boolean) => Promise<void>} setAirplaneMode
 * @property {() => Promise<unknown>} restartApp Keeps storage, files and airplane mode.
 * @property {Error[]} pageErrors The app's uncaught errors.
 * @property {() => Promise<void>} close
 */

const FAULT_BUTTON_NAMES = { empty_photo: 'Empty photo', camera_denied: 'Access denied' };

const createPhone = (page) => {
  const dialog = page.locator('dialog.system-dialog');
  const clickButton = (name) => dialog.getByRole('button', { name, exact: true }).click();
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error));

  const chooseFile = async (file, openChooser) => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openChooser()]);
    await chooser.setFiles(file);
  };

  const takePhoto = async ({ displayText, file, terminatesApp = false } = {}) => {
    await dialog.getByRole('checkbox').setChecked(terminatesApp);
    const appRestart = terminatesApp && page.waitForEvent('load');
    if (file) {
      await chooseFile(file, () => clickButton('Choose a file'));
    } else if (displayText) {
      await dialog.getByLabel('Weight on the display').fill(displayText);
      await clickButton('Take photo');
    } else {
      await clickButton('No display');
    }
    await Promise.all([appRestart, dialog.waitFor({ state: 'detached' })]);
  };

  return {
    page,
    pageErrors,
    takePhoto,
    failCamera: (code) => clickButton(FAULT_BUTTON_NAMES[code]),
    pickDate: async (day) => {
      await dialog.locator('[type=date]').fill(day);
      await dialog.locator('[type=submit]').click();
    },
    pickDocument: chooseFile,
    receiveSharedFile: async (share) => {
      const [download] = await Promise.all([page.waitForEvent('download'), share()]);
      return {
        fileName: download.suggestedFilename(),
        content: await readFile(await download.path()),
      };
    },
    setAirplaneMode: (isOn) => page.evaluate((value) => globalThis.setAirplaneMode(value), isOn),
    restartApp: () => page.reload(),
    close: () => page.context().close(),
  };
};

/**
 * Opens a fresh install of the app, with its own storage and device id.
 * @param {import('playwright-core').Browser} browser
 * @param {{url: string}} preview
 * @param {import('playwright-core').BrowserContextOptions} [contextOptions] Such as `locale`.
 * @returns {Promise<Phone>}
 */
export const openPhone = async (browser, preview, contextOptions) => {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Athens',
    ...contextOptions,
  });
  const phone = createPhone(await context.newPage());
  await phone.page.goto(`${preview.url}/app.html?systemBars`);
  return phone;
};
