import { ApiError, type ApiErrorCode } from '../../src/api/apiError';
import type { AccountsApi, RecordsApi } from '../../src/api/backend';

export interface MemoryRequest {
  method: keyof RecordsApi | keyof AccountsApi;
  /** The document id, file id, file name or e-mail address that the call names, if any. */
  target?: string;
}

/** Wraps a request. `sendRequest` delivers it to the server and resolves to the response. */
export type Fault = <T>(sendRequest: () => Promise<T>, request: MemoryRequest) => Promise<T>;

export function delayRequest(delayMs: number): Fault {
  return async (sendRequest) => {
    await new Promise<void>((resolve) => setTimeout(resolve, delayMs));
    return sendRequest();
  };
}

/** The server does not process the request. `file_too_large` is the response with status 413. */
export function failRequest(code: ApiErrorCode): Fault {
  return async (_sendRequest, { method }) => {
    throw new ApiError(code, `Injected failure of ${method}`);
  };
}

/** The server processes the request, and the caller sees a network error. */
export function dropResponse(): Fault {
  return async (sendRequest, { method }) => {
    await Promise.allSettled([sendRequest()]);
    throw new ApiError('network_unavailable', `Injected loss of the response to ${method}`);
  };
}
