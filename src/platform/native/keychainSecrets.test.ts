import { setGenericPassword } from 'react-native-keychain';
import { keychainSecrets } from './keychainSecrets';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: async () => false,
  setGenericPassword: jest.fn(),
}));

it('reads null from an empty keychain', async () => {
  expect(await keychainSecrets.readSecret()).toBeNull();
});

it('keeps the secret readable on a locked phone and out of backups', async () => {
  await keychainSecrets.writeSecret('token');

  expect(setGenericPassword).toHaveBeenCalledWith(
    'session',
    'token',
    expect.objectContaining({ accessible: 'AfterFirstUnlockThisDeviceOnly' }),
  );
});
