import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Upload } from './upload';

interface UploadsState {
  /** Mirrors the uploads in local storage. */
  uploadsById: Record<string, Upload>;
  /** The files queued since launch. Those that are still drafts may belong to an open form. */
  recentIds: string[];
  /** The PUT request in flight. `progress` is in 0..1. */
  transfer: { id: string; progress: number } | null;
}

const initialState: UploadsState = { uploadsById: {}, recentIds: [], transfer: null };

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    draftAdded(state, { payload: upload }: PayloadAction<Upload>) {
      state.uploadsById[upload.id] = upload;
      state.recentIds.push(upload.id);
    },
    uploadsStored(state, { payload: uploads }: PayloadAction<Upload[]>) {
      for (const upload of uploads) {
        state.uploadsById[upload.id] = upload;
      }
    },
    uploadRemoved(state, { payload: id }: PayloadAction<string>) {
      delete state.uploadsById[id];
    },
    transferChanged(state, action: PayloadAction<UploadsState['transfer']>) {
      state.transfer = action.payload;
    },
  },
  selectors: {
    selectUpload: (state, id: string): Upload | undefined => state.uploadsById[id],
    /** Null unless the file is being sent. */
    selectUploadProgress: ({ transfer }, id: string) =>
      transfer?.id === id ? transfer.progress : null,
  },
});

/** Asks the queue to send the pending uploads. */
export const uploadsRequested = createAction('uploads/uploadsRequested');

/** The server began to check a file, so its status must be polled. */
export const processingStarted = createAction('uploads/processingStarted');

export const { draftAdded, uploadsStored, uploadRemoved, transferChanged } = uploadsSlice.actions;

export const { selectUpload, selectUploadProgress } = uploadsSlice.selectors;
