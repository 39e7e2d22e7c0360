import { appleAuth } from '@invertase/react-native-apple-authentication';
import { createAppleSignIn } from './appleSignIn';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    performRequest: jest.fn(),
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0 },
  },
}));

const performRequest = appleAuth.performRequest as jest.Mock;
const { requestCredential } = createAppleSignIn();

it('returns the token with the raw nonce', async () => {
  performRequest.mockResolvedValue({
    identityToken: 'token',
    nonce: 'raw',
    authorizationCode: null,
  });

  expect(await requestCredential()).toEqual({ identityToken: 'token', nonce: 'raw' });
});

it('returns null if the user cancels', async () => {
  performRequest.mockRejectedValue(Object.assign(new Error('cancelled'), { code: '1001' }));

  expect(await requestCredential()).toBeNull();
});

it('rejects a response without a token', async () => {
  performRequest.mockResolvedValue({ identityToken: null, nonce: 'raw' });

  await expect(requestCredential()).rejects.toThrow('no identityToken');
});
