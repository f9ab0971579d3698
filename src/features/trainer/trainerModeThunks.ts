import type { AppThunk } from '../../store/types';
import { requestAccount } from '../account/accountThunks';
import { LINK_TAGS, trainerApi } from './trainerApi';

/** Also replaces the bio of a user who is already a trainer. */
export function enableTrainerMode(bio: string): AppThunk {
  return requestAccount((api) => api.PUT('/trainer/mode', { body: { bio } }));
}

export function disableTrainerMode(): AppThunk {
  return async (dispatch) => {
    await dispatch(requestAccount((api) => api.DELETE('/trainer/mode')));
    dispatch(trainerApi.util.invalidateTags([...LINK_TAGS]));
  };
}
