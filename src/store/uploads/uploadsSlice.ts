import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Media } from '../../services/api/generated/endpoints';

interface Upload {
  /** From 0 to 1. */
  progress: number;
  result?: Media;
}

/** Running and finished uploads, by the uri of the local file. */
const initialState: Record<string, Upload> = {};

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    uploadChanged(state, { payload: { uri, ...upload } }: PayloadAction<Upload & { uri: string }>) {
      state[uri] = upload;
    },
    uploadRemoved(state, { payload: uri }: PayloadAction<string>) {
      delete state[uri];
    },
  },
  selectors: {
    /** Undefined unless the file is being uploaded. */
    selectUploadProgress: (state, uri: string): number | undefined =>
      state[uri]?.result ? undefined : state[uri]?.progress,
  },
});

export const { uploadChanged, uploadRemoved } = uploadsSlice.actions;
export const { selectUploadProgress } = uploadsSlice.selectors;
