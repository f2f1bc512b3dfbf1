import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';

import { Button } from '../../../src/components';
import { useAsyncPress } from '../../../src/utils/useAsyncPress';

const getButton = () => screen.getByRole('button', { name: 'Issue receipt' });
const createPendingPromise = () => new Promise(() => {});

describe('Button', () => {
  it('is busy while the promise of its handler is pending', () => {
    render(<Button label="Issue receipt" onPress={createPendingPromise} />);

    fireEvent.press(getButton());

    expect(getButton()).toBeBusy();
  });

  it('ignores a second press that arrives before the next render', () => {
    const onPress = jest.fn(createPendingPromise);
    render(<Button label="Issue receipt" onPress={onPress} />);

    act(() => {
      fireEvent.press(getButton());
      fireEvent.press(getButton());
    });

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('is enabled again after the promise resolves', async () => {
    render(<Button label="Issue receipt" onPress={async () => {}} />);

    await act(async () => fireEvent.press(getButton()));

    expect(getButton()).toBeEnabled();
  });

  it('ignores a press when disabled', () => {
    const onPress = jest.fn();
    render(<Button label="Issue receipt" disabled onPress={onPress} />);

    fireEvent.press(getButton());

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('useAsyncPress', () => {
  it('accepts another press after the promise rejects', async () => {
    const onPress = jest.fn().mockRejectedValueOnce(new Error('Write failed'));
    const { result } = renderHook(() => useAsyncPress(onPress));
    await act(() => expect(result.current.handlePress()).rejects.toThrow('Write failed'));

    await act(() => result.current.handlePress());

    expect(onPress).toHaveBeenCalledTimes(2);
  });
});
