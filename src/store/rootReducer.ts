import { combineSlices } from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';
import { accountSlice } from '../features/account/accountSlice';
import { catalogueSlice } from '../features/exercises/catalogueSlice';
import { pendingLikesSlice } from '../features/feed/pendingLikesSlice';
import { uploadsSlice } from '../features/media/queue/uploadsSlice';
import { activeSessionSlice } from '../features/sessions/activeSessionSlice';
import { watchSlice } from '../features/watch/watchSlice';
import { recordsSlice } from '../sync/recordsSlice';
import { syncSlice } from '../sync/syncSlice';

export const rootReducer = combineSlices(
  accountSlice,
  activeSessionSlice,
  baseApi,
  catalogueSlice,
  pendingLikesSlice,
  recordsSlice,
  syncSlice,
  uploadsSlice,
  watchSlice,
);
