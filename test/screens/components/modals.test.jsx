import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ActionSheet, BottomSheet, ToastHost } from '../../../src/components';
import { showToast } from '../../../src/utils/toast';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('ToastHost', () => {
  it('shows the message of showToast', () => {
    jest.useFakeTimers();
    render(<ToastHost />);

    act(() => showToast('Could not save', 'error'));

    expect(screen.getByRole('alert', { name: 'Could not save' })).toBeOnTheScreen();
  });
});

describe('BottomSheet', () => {
  it('closes on the Android back button', () => {
    const onClose = jest.fn();
    render(<BottomSheet visible title="Filters" onClose={onClose} />);

    fireEvent(screen.getByText('Filters'), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('ActionSheet', () => {
  const createSheet = (visible, onPress) => (
    <ActionSheet
      visible={visible}
      title="Bin 3"
      actions={[{ label: 'Retake', icon: 'camera-outline', onPress }]}
      onClose={() => {}}
    />
  );

  it.each(['ios', 'android'])(
    'runs the chosen action only after it has closed on %s',
    (platform) => {
      jest.replaceProperty(Platform, 'OS', platform);
      const onPress = jest.fn();
      render(createSheet(true, onPress));
      fireEvent.press(screen.getByRole('button', { name: 'Retake' }));
      expect(onPress).not.toHaveBeenCalled();

      screen.rerender(createSheet(false, onPress));

      expect(onPress).toHaveBeenCalledTimes(1);
    },
  );

  it('does not repeat the last action when it is next closed without a choice', () => {
    const onPress = jest.fn();
    render(createSheet(true, onPress));
    fireEvent.press(screen.getByRole('button', { name: 'Retake' }));
    screen.rerender(createSheet(false, onPress));

    screen.rerender(createSheet(true, onPress));
    screen.rerender(createSheet(false, onPress));

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
