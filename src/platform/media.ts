/** A photo or a video on the phone. `uri` also identifies it. */
export interface LocalMedia {
  uri: string;
  type: 'image' | 'video';
  width: number;
  height: number;
  sizeBytes: number;
  durationSeconds: number | null;
}

export interface MediaPickOptions {
  source: 'library' | 'camera';
  type: 'photo' | 'video';
  maxCount: number;
}

export interface MediaPicker {
  /** Resolves to no items if the user cancels. The files are temporary, and never HEIC. */
  pickMedia(
    options: MediaPickOptions & { maxVideoSeconds: number },
  ): Promise<LocalMedia[] | 'permission_denied'>;
}

/** The scheme of a kept file. Its path is resolved at each use, because iOS moves it in an app update. */
export const KEPT_FILE_SCHEME = 'kept-file:';

/** Files that must outlive a restart, because their upload is queued. */
export interface FileStorage {
  /** Copies a temporary file, and returns a KEPT_FILE_SCHEME uri. */
  keepFile(uri: string, userId: string): Promise<string>;
  /** Returns a uri that an image or a video view can load. Any other scheme is returned unchanged. */
  resolveUri(uri: string): string;
  appendToForm(form: FormData, fieldName: string, uri: string): Promise<void>;
  deleteFile(keptUri: string): Promise<void>;
  deleteUserFiles(userId: string): Promise<void>;
}

/** The player fills its parent. */
export interface VideoPlayerProps {
  uri: string;
  /** False shows the first frame. True plays, with the system's controls. */
  isPlaying: boolean;
  onEnd(): void;
  onError(): void;
}
