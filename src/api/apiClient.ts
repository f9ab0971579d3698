import createClient, { type Client } from 'openapi-fetch';

import type { AppServices } from '../services/AppServices';
import { ApiError, NetworkError } from './ApiError';
import type { ErrorBody, paths } from './generated';

const REQUEST_TIMEOUT_MS = 30_000;

interface ClientResult<Data> {
  data?: Data;
  error?: ErrorBody | string;
  response: Response;
}

/** One call of the typed client, such as `(client) => client.GET('/me')`. */
export type ApiCall<Data> = (client: Client<paths>) => Promise<ClientResult<Data>>;

/** Resolves to the response body. Rejects with an `ApiError` or a `NetworkError`. */
export type CallApi = <Data>(call: ApiCall<Data>) => Promise<Data>;

interface Authorization {
  accessToken: string;
  onUnauthorized?: (error: ApiError) => void;
}

export function createApiCaller(
  services: Pick<AppServices, 'apiUrl' | 'sendRequest'>,
  authorization?: Authorization,
): CallApi {
  const client = createClient<paths>({
    baseUrl: services.apiUrl,
    headers: authorization && { Authorization: `Bearer ${authorization.accessToken}` },
    fetch: (request) => services.sendRequest(request, AbortSignal.timeout(REQUEST_TIMEOUT_MS)),
  });

  return async (call) => {
    const result = await call(client).catch((error: unknown) => {
      throw new NetworkError(error);
    });
    if (isSuccessful(result)) {
      return result.data;
    }

    const body = typeof result.error === 'object' && 'code' in result.error ? result.error : null;
    const error = new ApiError(result.response, body);
    // The 401 of a proxy says nothing about the access token.
    if (error.status === 401 && body !== null) {
      authorization?.onUnauthorized?.(error);
    }
    throw error;
  };
}

function isSuccessful<Data>(
  result: ClientResult<Data>,
): result is { data: Data; response: Response } {
  return result.response.ok;
}
