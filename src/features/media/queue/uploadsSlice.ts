import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Upload } from './upload';

interface UploadsState {
  /** Mirrors the uploads in local storage. */
  uploadsById: Record<string, Upload>;
  /** The files queued since launch. Those that are still drafts may belong to an open form. */
  recentIds: string[];
  /** The PUT request in flight. `progress` is in 0..1. */
  transfer: { id: string; progress: number } | null;
  /** True until picked files have reached their form, which would otherwise save without them. */
  isPicking: boolean;
}

const initialState: UploadsState = {
  uploadsById: {},
  recentIds: [],
  transfer: null,
  isPicking: false,
};

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    pickStarted(state) {
      state.isPicking = true;
    },
    pickEnded(state) {
      state.isPicking = false;
    },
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
    selectIsPickingMedia: (state) => state.isPicking,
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

export const { pickStarted, pickEnded, draftAdded, uploadsStored, uploadRemoved, transferChanged } =
  uploadsSlice.actions;

export const { selectIsPickingMedia, selectUpload, selectUploadProgress } = uploadsSlice.selectors;
