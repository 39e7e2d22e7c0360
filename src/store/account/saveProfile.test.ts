import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { createRefusal } from '../../../dev/testing/FakeHttpClient';
import { buildMe } from '../../../dev/testing/fixtures';
import { saveProfile } from './saveProfile';

const values = { avatarSource: null, displayName: 'Alex', handle: 'alex', bio: '' };

it('does not upload the stored avatar again', async () => {
  const me = buildMe({ avatarUrl: '/media/stored.jpg' });
  const { store, http } = createTestRuntime({ 'PATCH /me': () => me }, me);

  await store.dispatch(saveProfile({ ...values, avatarSource: '/media/stored.jpg' }));

  expect(http.requests.map(request => request.route)).toEqual(['PATCH /me']);
});

it('saves nothing else if the handle is taken', async () => {
  const { store, http } = createTestRuntime({
    'PUT /me/handle': createRefusal(409, 'handle_taken'),
  });

  await expect(store.dispatch(saveProfile({ ...values, handle: 'maya' }))).rejects.toMatchObject({
    code: 'handle_taken',
  });

  expect(http.requests.map(request => request.route)).toEqual(['PUT /me/handle']);
});
