import { screen } from '@testing-library/react-native';

import { renderDraft } from '../../support/pages/weighing';
import { pressControl, restartApp } from '../../support/renderApp';

const restartWithFailingRead = async () => {
  const scenario = await renderDraft([520]);
  scenario.controls.failRead();
  await restartApp(scenario);
};

describe('a failed read at start-up', () => {
  it('shows an error in place of the sign-in screen', async () => {
    await restartWithFailingRead();

    expect(screen.getByText(/The saved data could not be read/)).toBeOnTheScreen();
  });

  it('opens the stored draft after Retry', async () => {
    await restartWithFailingRead();

    await pressControl('Retry');

    expect(screen.getByText('Nikos Papadakis')).toBeOnTheScreen();
  });
});
