import * as v from 'valibot';

import type { Catalogue } from '../../api/generated';
import { CACHE_KEY_PREFIX } from '../../services/scopedStorage';
import type { AppThunk, BackgroundTask } from '../../store/types';
import { startRetryingTask } from '../../sync/retryingTask';
import { exerciseEntries } from '../../sync/storedSchemas';
import { accountStored, selectAccount } from '../account/accountSlice';
import { catalogueStored } from './catalogueSlice';

const CATALOGUE_KEY = `${CACHE_KEY_PREFIX}catalogue`;

const catalogueSchema: v.GenericSchema<Catalogue> = v.object({
  version: v.string(),
  exercises: v.array(v.object({ ...exerciseEntries, aliases: v.array(v.string()) })),
});

/** Loads the cached catalogue. Only the first launch after sign-in needs a connection. */
export function loadCatalogue(): AppThunk {
  return async (dispatch, _getState, { userStorage }) => {
    const catalogue = await userStorage.readValue(CATALOGUE_KEY, catalogueSchema);
    if (catalogue === null) {
      await dispatch(refreshCatalogue());
    } else {
      dispatch(catalogueStored(catalogue));
    }
  };
}

/** Fetches the catalogue again when the account names a version other than the cached one. */
export function startCatalogueRefresh(): BackgroundTask {
  return startRetryingTask(refreshCatalogue, accountStored.match);
}

function refreshCatalogue(): AppThunk {
  return async (dispatch, getState, { callApi, userStorage }) => {
    if (getState().catalogue.version === selectAccount(getState()).catalogueVersion) {
      return;
    }
    const catalogue = await callApi((client) => client.GET('/exercises'));
    await userStorage.writeValue(CATALOGUE_KEY, catalogue);
    dispatch(catalogueStored(catalogue));
  };
}
