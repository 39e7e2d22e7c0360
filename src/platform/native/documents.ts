import type { DocumentsService } from '../documents';

export function createDocuments(): DocumentsService {
  return {};
}
