import type { DocumentsService, PickedDocument } from '../../src/platform/documents';

export class FakeDocuments implements DocumentsService {
  pickedDocument: PickedDocument | null = null;
  readonly savedFiles: { fileName: string; text: string }[] = [];

  async pickDocument(): Promise<PickedDocument | null> {
    return this.pickedDocument;
  }

  async saveCsv(fileName: string, text: string): Promise<boolean> {
    this.savedFiles.push({ fileName, text });
    return true;
  }
}
