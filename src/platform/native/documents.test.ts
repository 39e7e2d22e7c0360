import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { createDocuments } from './documents';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  readFile: jest.fn(),
  writeFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  types: { allFiles: '*/*' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const CANCELLATION = { code: 'OPERATION_CANCELED' };
const documents = createDocuments();

beforeEach(() => jest.resetAllMocks());

it("reads a picked document's bytes from its local copy", async () => {
  (pick as jest.Mock).mockResolvedValue([{ uri: 'content://1', name: 'log.csv', size: 2 }]);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'success', sourceUri: 'content://1', localUri: 'file:///my%20caches/import' },
    ]);
  jest
    .mocked(readFile)
    .mockImplementation(async path => (path === '/my caches/import' ? '//4=' : ''));

  const document = await documents.pickDocument();

  expect([...(await document!.readBytes())]).toEqual([0xff, 0xfe]);
});

it('resolves to null if picking is cancelled', async () => {
  jest.mocked(pick).mockRejectedValue(CANCELLATION);

  expect(await documents.pickDocument()).toBeNull();
});

it('percent-encodes the uri of a saved file', async () => {
  jest.mocked(saveDocuments).mockResolvedValue([{ uri: 'content://2', name: null, error: null }]);

  await documents.saveCsv('Car #1 mods.csv', 'text');

  expect(jest.mocked(saveDocuments).mock.lastCall?.[0].sourceUris).toEqual([
    'file:///caches/Car%20%231%20mods.csv',
  ]);
});

it('deletes the temporary file if saving is cancelled', async () => {
  jest.mocked(saveDocuments).mockRejectedValue(CANCELLATION);

  await documents.saveCsv('mods.csv', 'text');

  expect(unlink).toHaveBeenCalledWith('/caches/mods.csv');
});

it('rejects if the system reports a failed save', async () => {
  jest
    .mocked(saveDocuments)
    .mockResolvedValue([{ uri: 'content://2', name: null, error: 'disk full' }]);

  await expect(documents.saveCsv('mods.csv', 'text')).rejects.toThrow('disk full');
});
