import { onlineManager } from '@tanstack/react-query';
import axios, {
  AxiosError,
  isAxiosError,
  isCancel,
  type AxiosRequestConfig,
} from 'axios';
import * as z from 'zod/mini';

import { ApiError } from './errors';

const REQUEST_TIMEOUT_MS = 10_000;

const errorBodySchema = z.object({ error: z.string(), detail: z.string() });

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'method' | 'params' | 'data' | 'signal'
> {
  url: string;
  /** The minimal shape that tells the API's body from any other. The generated types describe the rest. */
  bodyShape: z.ZodMiniType;
}

export interface ApiClient {
  /** Rejects with `ApiError`, or with axios's `CanceledError` after `signal` aborts. */
  request<Body>(request: ApiRequest): Promise<Body>;
}

function toApiError({ response, code, message }: AxiosError): ApiError {
  if (!response) {
    if (!onlineManager.isOnline()) {
      return new ApiError('offline', message);
    }
    const isTimeout =
      code === AxiosError.ETIMEDOUT || code === AxiosError.ECONNABORTED;
    return new ApiError(isTimeout ? 'timeout' : 'network', message);
  }
  const body = errorBodySchema.safeParse(response.data).data;
  if (response.status === 404 && body?.error === 'place_not_found') {
    return new ApiError('place_not_found', body.detail);
  }
  return response.status === 422 && body
    ? new ApiError('invalid_parameter', body.detail)
    : new ApiError('server', message);
}

export function createApiClient(
  baseUrl: string,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): ApiClient {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    // Serializes arrays as `verdict=a&verdict=b`.
    paramsSerializer: { indexes: null },
  });

  return {
    async request<Body>({ bodyShape, ...config }: ApiRequest): Promise<Body> {
      if (!onlineManager.isOnline()) {
        throw new ApiError('offline', `No connection for ${config.url}`);
      }
      const { data } = await http
        .request<Body>(config)
        .catch((error: unknown) => {
          throw isAxiosError(error) && !isCancel(error)
            ? toApiError(error)
            : error;
        });
      if (!bodyShape.safeParse(data).success) {
        throw new ApiError(
          'invalid_response',
          `Unexpected response body for ${config.url}`,
        );
      }
      return data;
    },
  };
}
