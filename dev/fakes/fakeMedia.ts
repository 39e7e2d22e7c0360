import {
  KEPT_FILE_SCHEME,
  type FileStorage,
  type LocalMedia,
  type MediaPicker,
} from '../../src/platform/media';

export function buildLocalMedia(overrides: Partial<LocalMedia> = {}): LocalMedia {
  return {
    uri: 'file:///photo.jpg',
    type: 'image',
    width: 400,
    height: 300,
    sizeBytes: 1000,
    durationSeconds: null,
    ...overrides,
  };
}

export class FakeMediaPicker implements MediaPicker {
  result: LocalMedia[] | 'permission_denied' = [buildLocalMedia()];
  readonly pickMedia = async () => this.result;
}

export class FakeFileStorage implements FileStorage {
  keptUris: string[] = [];

  async keepFile(uri: string, userId: string): Promise<string> {
    const keptUri = `${KEPT_FILE_SCHEME}${userId}/${uri.split('/').at(-1)}`;
    this.keptUris.push(keptUri);
    return keptUri;
  }

  resolveUri(uri: string): string {
    return uri;
  }

  async appendToForm(form: FormData, fieldName: string, uri: string): Promise<void> {
    form.append(fieldName, uri);
  }

  async deleteFile(keptUri: string): Promise<void> {
    this.keptUris = this.keptUris.filter(uri => uri !== keptUri);
  }

  async deleteUserFiles(userId: string): Promise<void> {
    this.keptUris = this.keptUris.filter(uri => !uri.startsWith(`${KEPT_FILE_SCHEME}${userId}/`));
  }
}
