import type { AxiosInstance, AxiosRequestConfig, AxiosResponse, AxiosResponseHeaders } from 'axios';
import * as v from 'valibot';
import type { Network } from '../../device/system';
import { ApiError } from '../apiError';
import type { TransferOptions } from '../backend';
import {
  STALL_TIMEOUT_MS,
  startRequestWatchdog,
  UPLOAD_RESPONSE_TIMEOUT_MS,
} from './requestWatchdog';
import type { SessionStore } from './sessionStore';
import { createUnexpectedResponseError, toApiError } from './toApiError';

const EMPTY_RESPONSE_STATUSES = [202, 204];
const FILE_CONTENT_TYPE_PATTERN = /^(image\/\w+|application\/pdf)/;

interface HttpRequest extends TransferOptions {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  params?: object;
  data?: object;
  /** Builds a multipart body. `onProgress` then reports the upload instead of the download. */
  createFormData?: () => Promise<FormData>;
  /** Sends the request without an access token. */
  isPublic?: boolean;
}

/** Each method verifies that the response is the API's, and rejects with an `ApiError`. */
export interface HttpClient {
  requestJson<T>(schema: v.GenericSchema<unknown, T>, request: HttpRequest): Promise<T>;
  requestEmpty(request: HttpRequest): Promise<void>;
  requestFile(url: string, options?: TransferOptions): Promise<{ bytes: Uint8Array; mime: string }>;
}

/** A failed download has a JSON body, which arrives as bytes. Its error codes are ASCII. */
function parseDownloadBody(body: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  const bytes = new Uint8Array(body);
  const isJson = String(headers['content-type']).startsWith('application/json');
  return isJson ? JSON.parse(String.fromCharCode(...bytes)) : bytes;
}

export function createHttpClient(
  instance: AxiosInstance,
  sessionStore: SessionStore,
  network: Network,
): HttpClient {
  async function sendRequest<T>(
    { data, createFormData, isPublic, onProgress, signal, ...route }: HttpRequest,
    responseConfig: AxiosRequestConfig = {},
  ): Promise<AxiosResponse<T>> {
    if (!network.isConnected()) {
      throw new ApiError('network_unavailable', 'The device has no network connection');
    }
    // Read before the first await, during which another account could sign in.
    const sessionGeneration = isPublic ? undefined : sessionStore.getGeneration();
    const isUpload = createFormData !== undefined;
    const watchdog = startRequestWatchdog(network, signal);
    try {
      return await instance.request<T>({
        ...route,
        ...responseConfig,
        data: isUpload ? await createFormData() : data,
        sessionGeneration,
        signal: watchdog.signal,
        onUploadProgress({ progress = 0 }) {
          if (!isUpload) return;
          watchdog.restartTimer(progress === 1 ? UPLOAD_RESPONSE_TIMEOUT_MS : STALL_TIMEOUT_MS);
          onProgress?.(progress);
        },
        onDownloadProgress({ progress = 0 }) {
          watchdog.restartTimer(STALL_TIMEOUT_MS);
          if (!isUpload) onProgress?.(progress);
        },
      });
    } catch (error) {
      throw toApiError(error);
    } finally {
      watchdog.dispose();
    }
  }

  return {
    async requestJson(schema, request) {
      const { data, status } = await sendRequest(request);
      const body = v.safeParse(schema, data);
      if (!body.success) throw createUnexpectedResponseError(status);
      return body.output;
    },
    async requestEmpty(request) {
      const { status } = await sendRequest(request);
      if (!EMPTY_RESPONSE_STATUSES.includes(status)) throw createUnexpectedResponseError(status);
    },
    async requestFile(url, options) {
      const { data, headers, status } = await sendRequest<Uint8Array>(
        { method: 'GET', url, ...options },
        { responseType: 'arraybuffer', transformResponse: parseDownloadBody },
      );
      const mime = FILE_CONTENT_TYPE_PATTERN.exec(String(headers['content-type']))?.[0];
      if (mime === undefined) throw createUnexpectedResponseError(status);
      return { bytes: data, mime };
    },
  };
}
