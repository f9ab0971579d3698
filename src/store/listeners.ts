import { addListener, type UnknownAction, type UnsubscribeListener } from '@reduxjs/toolkit';

import type { AppDispatch, BackgroundTask, RootState } from './types';

type ActionPredicate = (
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
) => boolean;

const addAppListener = addListener.withTypes<RootState, AppDispatch>();

/** Runs `effect` after each action that satisfies `predicate`. */
export function addActionListener(
  predicate: ActionPredicate,
  effect: (action: UnknownAction) => void | Promise<void>,
): BackgroundTask {
  // The listener middleware answers this action with an unsubscribe function, which the type of
  // a thunk's dispatch does not express.
  return (dispatch) =>
    dispatch(addAppListener({ predicate, effect })) as unknown as UnsubscribeListener;
}

/** Runs `effect` whenever the result of `selector` changes. */
export function addStateListener(
  selector: (state: RootState) => unknown,
  effect: () => void | Promise<void>,
): BackgroundTask {
  return addActionListener(
    (_action, state, previousState) => selector(state) !== selector(previousState),
    effect,
  );
}
