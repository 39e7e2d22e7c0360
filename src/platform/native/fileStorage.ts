import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as generateId } from 'uuid';
import { KEPT_FILE_SCHEME, type FileStorage } from '../media';

const ROOT_DIRECTORY = `${DocumentDirectoryPath}/uploads/`;

async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

function resolveUri(uri: string): string {
  return uri.replace(KEPT_FILE_SCHEME, `file://${ROOT_DIRECTORY}`);
}

export const fileStorage: FileStorage = {
  resolveUri,
  async keepFile(uri, userId) {
    // The iOS player chooses its decoder by the extension.
    const relativePath = `${userId}/${generateId()}${/\.\w+$/.exec(uri)?.[0] ?? ''}`;
    await mkdir(ROOT_DIRECTORY + userId, { NSURLIsExcludedFromBackupKey: true });
    await copyFile(uri, ROOT_DIRECTORY + relativePath);
    return KEPT_FILE_SCHEME + relativePath;
  },
  async appendToForm(form, fieldName, uri) {
    // The server detects the format from the content.
    form.append(fieldName, {
      uri: resolveUri(uri),
      name: 'upload',
      type: 'application/octet-stream',
    });
  },
  deleteFile: keptUri => deletePath(keptUri.replace(KEPT_FILE_SCHEME, ROOT_DIRECTORY)),
  deleteUserFiles: userId => deletePath(ROOT_DIRECTORY + userId),
};
