import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Account, WeightUnit } from '../../api/generated';
import type { RootState } from '../../store/types';

/** The account settings that can be changed offline. */
export type Preferences = Partial<Pick<Account, 'unit' | 'defaultRestSec'>>;

interface AccountState {
  serverAccount: Account | null;
  unsentPreferences: Preferences | null;
}

const initialState: AccountState = { serverAccount: null, unsentPreferences: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountStored(state, action: PayloadAction<Account>) {
      state.serverAccount = action.payload;
    },
    unsentPreferencesStored(state, action: PayloadAction<Preferences | null>) {
      state.unsentPreferences = action.payload;
    },
  },
});

export const { accountStored, unsentPreferencesStored } = accountSlice.actions;

export const selectAccount = createSelector(
  [(state: RootState) => state.account],
  ({ serverAccount, unsentPreferences }): Account => {
    if (serverAccount === null) {
      throw new Error('selectAccount was called before loadAccount completed');
    }
    return { ...serverAccount, ...unsentPreferences };
  },
);

export function selectUserId(state: RootState): string {
  return selectAccount(state).id;
}

export function selectWeightUnit(state: RootState): WeightUnit {
  return selectAccount(state).unit;
}
