import { screen } from '@testing-library/react-native';

import {
  photographScale,
  renderDraft,
  typeIntoEntry,
  typeOnKeypad,
} from '../../support/pages/weighing';
import { pressControl, restartApp } from '../../support/renderApp';

describe('termination behind the camera', () => {
  it('reopens the draft with its bins and photos, and no empty bin', async () => {
    const scenario = await renderDraft([520, 498]);
    scenario.controls.queueInterruptedCapture(null);
    await pressControl('Add bin');

    await restartApp(scenario);

    expect(screen.getByText('2 bins · 20 crates')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Scale photo')).toHaveLength(2);
  });

  it('reads the photo that was taken meanwhile', async () => {
    const scenario = await renderDraft([520]);
    scenario.controls.queueInterruptedCapture();
    await photographScale(scenario, { readKg: 498 });

    await restartApp(scenario);

    expect(screen.getByLabelText('Gross')).toHaveAccessibilityValue({ text: '498' });
  });
});

describe('capture', () => {
  it('adds no bin when the camera is cancelled', async () => {
    const { controls } = await renderDraft([520]);
    controls.queueCameraCancel();

    await pressControl('Add bin');

    expect(screen.getByText('1 bin · 10 crates')).toBeOnTheScreen();
  });

  it('asks for a retake after an empty capture, keeps the typed weight and uploads nothing', async () => {
    const { api, controls } = await renderDraft();
    await pressControl('Add bin without a photo');
    await typeOnKeypad('300');
    controls.queueCameraError('empty_photo');

    await pressControl('Take photo');

    expect(screen.getByText(/Please take it again/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Gross')).toHaveAccessibilityValue({ text: '300' });
    expect(api.listPhotos()).toEqual([]);
  });

  it("replaces an untouched reading by the retake's", async () => {
    const scenario = await renderDraft();
    await photographScale(scenario, { readKg: 525 });
    scenario.api.queueReading({ readKg: 52.5 });

    await pressControl('Retake');

    expect(screen.getByLabelText('Gross')).toHaveAccessibilityValue({ text: '52.5' });
  });

  it('restores an unconfirmed bin after the app is terminated', async () => {
    const scenario = await renderDraft();
    await photographScale(scenario, { readKg: 525 });
    await typeIntoEntry('Gross', '52.5');

    await restartApp(scenario);
    await pressControl(/Continue/);

    expect(screen.getByLabelText('Gross')).toHaveAccessibilityValue({ text: '52.5' });
  });
});
