import type { DocumentsService } from '../../src/platform/documents';
import { chooseFiles } from './chooseFiles';

export const browserDocuments: DocumentsService = {
  async pickDocument() {
    const [file] = await chooseFiles('');
    if (!file) {
      return null;
    }
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
  async saveCsv(fileName, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    return true;
  },
};
