import { copyFile, unlink } from '@dr.pogodin/react-native-fs';
import { fileStorage } from './fileStorage';

jest.mock('uuid', () => ({ v4: () => 'file-1' }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
  copyFile: jest.fn(),
  unlink: jest.fn(),
  exists: async () => true,
}));

it("returns a uri without the app's container path", async () => {
  expect(await fileStorage.keepFile('file:///cache/a.mp4', 'user-1')).toBe(
    'kept-file:user-1/file-1.mp4',
  );
});

it('resolves a kept uri to the copy', async () => {
  const keptUri = await fileStorage.keepFile('file:///cache/a.mp4', 'user-1');

  expect(fileStorage.resolveUri(keptUri)).toBe(`file://${jest.mocked(copyFile).mock.lastCall![1]}`);
});

it("deletes only the given user's directory", async () => {
  await fileStorage.deleteUserFiles('user-1');

  expect(jest.mocked(unlink).mock.calls).toEqual([['/documents/uploads/user-1']]);
});
