import { NativeKiosk } from '../../specs/NativeKiosk';
import { nativeKioskController } from './native-kiosk-controller';

jest.mock('../../specs/NativeKiosk', () => ({
  NativeKiosk: {
    getAdminLevel: jest.fn(),
    requestAdminRights: jest.fn(),
    getLockLevel: jest.fn(),
    startKiosk: jest.fn(),
    stopKiosk: jest.fn(),
    releaseDevice: jest.fn(),
  },
}));

const kioskModule = jest.mocked(NativeKiosk);

beforeEach(() => jest.resetAllMocks());

test.each(['admin', 'none'])(
  'resolves with %s when that is the level after the prompt',
  async level => {
    kioskModule.getAdminLevel.mockResolvedValueOnce('none').mockResolvedValueOnce(level);

    expect(await nativeKioskController.requestAdminRights('Locks the tablet')).toBe(level);
    expect(kioskModule.requestAdminRights).toHaveBeenCalledWith('Locks the tablet');
  },
);

test.each(['admin', 'owner'])('opens no prompt when the level is already %s', async level => {
  kioskModule.getAdminLevel.mockResolvedValue(level);

  expect(await nativeKioskController.requestAdminRights('Locks the tablet')).toBe(level);
  expect(kioskModule.requestAdminRights).not.toHaveBeenCalled();
});

test.each(['getLockLevel', 'startKiosk', 'stopKiosk', 'releaseDevice'])(
  'propagates a native failure of %s',
  async method => {
    kioskModule[method].mockRejectedValue(new Error('SecurityException'));

    await expect(nativeKioskController[method]()).rejects.toThrow('SecurityException');
  },
);
