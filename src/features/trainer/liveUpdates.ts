import type { PushMessage } from '../../api/generated';
import type { BackgroundTask } from '../../store/types';
import { addPushMessageListener } from '../activity/pushMessages';
import { LINK_TAGS, TRAINER_TAGS, trainerApi } from './trainerApi';

type CacheTags = Parameters<typeof trainerApi.util.invalidateTags>[0];

function listStaleTags(message: PushMessage): CacheTags {
  switch (message.type) {
    case 'ready':
      return [...TRAINER_TAGS];
    case 'trainer_link_changed':
      return [...LINK_TAGS];
    case 'client_log_changed':
      return ['TrainerHub', { type: 'Client', id: message.clientId }];
    case 'activity_changed':
      return ['Feedback'];
    default:
      return [];
  }
}

/** Refetches the displayed trainer and client data when the server reports a change to it. */
export function startTrainerUpdates(): BackgroundTask {
  return (dispatch) =>
    dispatch(
      addPushMessageListener((message) => {
        dispatch(trainerApi.util.invalidateTags(listStaleTags(message)));
      }),
    );
}
