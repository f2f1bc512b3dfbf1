import { getDeviceName } from 'react-native-device-info';

import { device } from '../../src/adapters/device';

jest.mock('react-native-device-info', () => ({
  getDeviceName: jest.fn(),
  getModel: () => 'Model 15',
  getUniqueId: async () => 'dd96dec43fb81c97',
}));

it('returns the unique id and the name that the owner chose', async () => {
  getDeviceName.mockResolvedValue('Ζυγαριά 2');

  expect(await device.getIdentity()).toEqual({
    deviceId: 'dd96dec43fb81c97',
    deviceName: 'Ζυγαριά 2',
  });
});

it.each(['unknown', 'iPhone', ''])('returns the model for the generic name "%s"', async (name) => {
  getDeviceName.mockResolvedValue(name);

  expect(await device.getIdentity()).toMatchObject({ deviceName: 'Model 15' });
});
