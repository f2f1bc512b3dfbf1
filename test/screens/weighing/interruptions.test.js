import { act, screen } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

import { createJpeg } from '../../support/adapters/jpeg.mjs';
import { openFromMenu } from '../../support/pages/office';
import {
  photographScale,
  renderAppWithProducer,
  renderDraft,
  typeIntoEntry,
  typeOnKeypad,
} from '../../support/pages/weighing';
import { advanceTimers, fillField, pressControl, signIn } from '../../support/renderApp';
import { selectOption } from '../components/selectOption';

const returnToForeground = async () => {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await advanceTimers();
};

describe("Android's back button", () => {
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');

  const pressHardwareBack = async () => {
    act(() => {
      addListenerSpy.mock.lastCall[1]();
    });
    await advanceTimers();
  };

  it('goes back one step of a new receipt', async () => {
    await renderAppWithProducer();
    await pressControl('New receipt');
    await pressControl(/Nikos Papadakis/);

    await pressHardwareBack();

    expect(screen.getByLabelText('Name, VAT number or plate')).toBeOnTheScreen();
  });

  it('asks before it discards an unconfirmed bin', async () => {
    await photographScale(await renderDraft(), { readKg: 520 });

    await pressHardwareBack();

    expect(screen.getByText('Discard this bin?')).toBeOnTheScreen();
  });
});

describe('an open draft', () => {
  it('gives a photo to a new bin although another bin was tapped during its compression', async () => {
    const { adapters } = await renderDraft([520]);
    const photoUri = await adapters.files.writeTemporaryFile('photo.jpg', createJpeg());
    jest.spyOn(adapters.camera, 'capturePhoto').mockReturnValue(
      new Promise((resolve) => {
        setTimeout(resolve, 2000, photoUri);
      }),
    );

    await pressControl('Add bin');
    await pressControl(/Bin 1/);
    await advanceTimers(2000);
    await advanceTimers();

    expect(screen.getByRole('heading', { name: 'Bin 2' })).toBeOnTheScreen();
  });

  it('warns at Review about a reading that disagrees and arrived after Confirm', async () => {
    const scenario = await renderDraft();
    const releaseReading = scenario.api.holdResponse('POST /weighings/:id/read');
    await photographScale(scenario, { readKg: 250 });
    await typeOnKeypad('520');
    await typeIntoEntry('Crates', '10');
    await pressControl('Confirm');

    releaseReading();
    await pressControl('Finish');

    expect(screen.getByText(/Bin 1 was typed as 520 kg, but its photo/)).toBeOnTheScreen();
  });

  it('warns at Review about a size that an admin removed meanwhile', async () => {
    const { api, products } = await renderDraft([520]);
    api.addProduct({ id: products[0].id, sizes: [{ label: 'Jumbo', crateWeightKg: 2 }] });

    await returnToForeground();
    await pressControl('Finish');

    expect(screen.getByText('The chosen size is no longer in the catalogue.')).toBeOnTheScreen();
  });

  it('waits for the next user when its operator is disabled', async () => {
    const { admin, api, operator } = await renderDraft([520]);
    api.updateUser(operator.uid, { active: false });
    await returnToForeground();

    await signIn(admin);
    await pressControl(/Continue/);

    expect(screen.getByText('1 bin · 10 crates')).toBeOnTheScreen();
  });
});

it('issues a receipt with a pallet and a decimal comma in Greek', async () => {
  const { api } = await renderAppWithProducer();
  await openFromMenu(/^Language/);
  await pressControl(/Ελληνικά/, 'radio');
  await pressControl('Πίσω');
  await pressControl('Για έλεγχο', 'tab');
  await pressControl('Νέα παραλαβή');
  await pressControl(/Nikos Papadakis/);
  selectOption('Προϊόν', 'Olives');
  await fillField('Βάρος παλέτας', '24,5');
  api.queueReading({ readKg: 520.3 });

  for (const name of [
    'Επόμενο',
    'Έναρξη ζύγισης',
    'Φωτογραφία ζυγαριάς',
    '1',
    '0',
    'Επιβεβαίωση',
    'Ολοκλήρωση',
    'Έκδοση παραλαβής',
  ]) {
    await pressControl(name);
  }

  expect(screen.getAllByText('475,8 kg')).not.toEqual([]);
  expect(api.listReceipts()).toMatchObject([{ netTotalKg: 475.8 }]);
});
