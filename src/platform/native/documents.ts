import { CachesDirectoryPath, readFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { toByteArray } from 'base64-js';
import type { DocumentsService, PickedDocument } from '../documents';

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

/** Reads through a local copy, because a document in a cloud drive has no path. */
async function readBytes(uri: string): Promise<Uint8Array> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`cannot copy the picked document: ${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/+/, '/'));
  try {
    return toByteArray(await readFile(path, 'base64'));
  } finally {
    await unlink(path);
  }
}

async function pickDocument(): Promise<PickedDocument | null> {
  // Android's providers disagree on the MIME type of CSV, so a filter would hide valid files.
  const files = await pick({ type: types.allFiles }).catch(ignoreCancellation);
  if (!files) {
    return null;
  }
  const [{ uri, name, size }] = files;
  return { name: name ?? '', sizeBytes: size ?? 0, readBytes: () => readBytes(uri) };
}

async function saveCsv(fileName: string, text: string): Promise<boolean> {
  // iOS ignores the fileName option and takes the name of the source file.
  const path = `${CachesDirectoryPath}/${fileName}`;
  await writeFile(path, text, 'utf8');
  try {
    const results = await saveDocuments({
      sourceUris: [`file://${encodeURI(CachesDirectoryPath)}/${encodeURIComponent(fileName)}`],
      fileName,
      mimeType: 'text/csv',
      copy: true,
    }).catch(ignoreCancellation);
    if (results?.[0].error) {
      throw new Error(`cannot save the document: ${results[0].error}`);
    }
    return results !== null;
  } finally {
    await unlink(path);
  }
}

export function createDocuments(): DocumentsService {
  return { pickDocument, saveCsv };
}
