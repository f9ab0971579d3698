import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** By post id: the state of the viewer's latest tap, until the server has confirmed it. */
const initialState: Record<string, boolean> = {};

export const pendingLikesSlice = createSlice({
  name: 'pendingLikes',
  initialState,
  reducers: {
    likeRequested(state, { payload }: PayloadAction<{ postId: string; isLiked: boolean }>) {
      state[payload.postId] = payload.isLiked;
    },
    likeSettled(state, { payload: postId }: PayloadAction<string>) {
      delete state[postId];
    },
  },
  selectors: {
    selectPendingLike: (state, postId: string) => state[postId],
  },
});

export const { likeRequested, likeSettled } = pendingLikesSlice.actions;
export const { selectPendingLike } = pendingLikesSlice.selectors;
