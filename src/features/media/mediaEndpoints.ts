import { baseApi, runQuery } from '../../api/baseApi';
import type { Media } from '../../api/generated';

export const mediaApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMedia: build.query<Media, string>({
      queryFn: (id, queryApi) =>
        runQuery(queryApi, (client) => client.GET('/media/{id}', { params: { path: { id } } })),
    }),
  }),
});
