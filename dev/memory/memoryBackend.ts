import {
  createAddDocumentRequestSchema,
  createEditDocumentRequestSchema,
  createProfileRequestSchema,
  getLocalDate,
  otpRequestSchema,
  otpVerifyRequestSchema,
  signInRequestSchema,
  signUpRequestSchema,
  type IsoDate,
  type OtpRequest,
  type User,
} from '@vigenta/core';
import { ApiError } from '../../src/api/apiError';
import type { AccountsApi, Backend, RecordsApi } from '../../src/api/backend';
import { createEmitter, type Unsubscribe } from '../../src/device/subscription';
import type { Network } from '../../src/device/system';
import type { MemorySession } from './accountStore';
import type { Fault, MemoryRequest } from './faults';
import type { DriverData, MemoryServer } from './memoryServer';
import { parseRequest } from './parseRequest';
import type { MemoryFileStorage } from './storage';

interface MemoryBackendOptions {
  server: MemoryServer;
  fileStorage: MemoryFileStorage;
  network: Network;
}

/** One phone's connection to a `MemoryServer`. */
interface MemoryBackend extends Pick<Backend, 'accounts' | 'records'> {
  /** Every request made while connected, oldest first. */
  requests: MemoryRequest[];
  /** Applies `fault` to the requests that match `filter`. The latest matching fault wins. */
  injectFault(fault: Fault, filter?: Partial<MemoryRequest>): Unsubscribe;
}

type SendRequest = <T>(request: MemoryRequest, handleRequest: () => T) => Promise<T>;

interface SessionHolder {
  setSession(session: MemorySession | null): void;
  resumeSession(userId: string): void;
  /** Throws `unauthorized` without a valid session. */
  getUser(): User;
  onExpired(listener: () => void): Unsubscribe;
}

function createSessionHolder(server: MemoryServer): SessionHolder {
  const expiryEmitter = createEmitter();
  let currentSession: MemorySession | null = null;
  let isSignedOut = false;
  return {
    setSession(session) {
      currentSession = session;
      isSignedOut = session === null;
    },
    resumeSession(userId) {
      if (currentSession?.user.id !== userId) currentSession = null;
    },
    getUser() {
      if (currentSession !== null && server.accounts.isSessionValid(currentSession)) {
        return currentSession.user;
      }
      if (!isSignedOut) expiryEmitter.emit();
      throw new ApiError('unauthorized', 'The request has no valid session');
    },
    onExpired: expiryEmitter.subscribe,
  };
}

function createAccountsApi(
  server: MemoryServer,
  sessionHolder: SessionHolder,
  sendRequest: SendRequest,
): AccountsApi {
  function issueCodeIfRegistered(request: OtpRequest): void {
    const { email } = parseRequest(otpRequestSchema, request);
    if (server.accounts.hasAccount(email)) server.accounts.issueCode(email);
  }

  function startSession(session: MemorySession): User {
    sessionHolder.setSession(session);
    return session.user;
  }

  return {
    signUp: (request) =>
      sendRequest({ method: 'signUp', target: request.email }, () =>
        server.accounts.issueCode(parseRequest(signUpRequestSchema, request).email),
      ),
    requestOtp: (request) =>
      sendRequest({ method: 'requestOtp', target: request.email }, () =>
        issueCodeIfRegistered(request),
      ),
    requestPasswordReset: (request) =>
      sendRequest({ method: 'requestPasswordReset', target: request.email }, () =>
        issueCodeIfRegistered(request),
      ),
    verifyOtp: (request) =>
      sendRequest({ method: 'verifyOtp', target: request.email }, () =>
        startSession(server.accounts.verifyCode(parseRequest(otpVerifyRequestSchema, request))),
      ),
    signIn: (request) =>
      sendRequest({ method: 'signIn', target: request.email }, () =>
        startSession(server.accounts.signIn(parseRequest(signInRequestSchema, request))),
      ),
    resumeSession: sessionHolder.resumeSession,
    signOut: async () => sessionHolder.setSession(null),
    deleteAccount: () =>
      sendRequest({ method: 'deleteAccount' }, () => {
        const { id, email } = sessionHolder.getUser();
        server.accounts.deleteAccount(email);
        server.deleteDriverData(id);
        sessionHolder.setSession(null);
      }),
    onSessionExpired: sessionHolder.onExpired,
  };
}

function createRecordsApi(
  { server, fileStorage }: MemoryBackendOptions,
  sessionHolder: SessionHolder,
  sendRequest: SendRequest,
): RecordsApi {
  const getData = (): DriverData => server.getDriverData(sessionHolder.getUser().id);
  const getToday = (): IsoDate => getLocalDate(server.clock.now());

  return {
    getProfile: () => sendRequest({ method: 'getProfile' }, () => getData().profile),
    saveProfile: (request) =>
      sendRequest({ method: 'saveProfile' }, () => {
        const data = getData();
        data.profile = parseRequest(createProfileRequestSchema(getToday()), request);
        return data.profile;
      }),
    uploadFile: ({ fileName }, options) =>
      sendRequest({ method: 'uploadFile', target: fileName }, () => {
        const bytes = fileStorage.files.get(fileName);
        // A phone's HTTP stack reports a missing local file in the same way.
        if (bytes === undefined)
          throw new ApiError('network_unavailable', `Cannot read ${fileName}`);
        options?.onProgress?.(1);
        return getData().files.addFile(bytes);
      }),
    downloadFile: (fileId) =>
      sendRequest({ method: 'downloadFile', target: fileId }, () =>
        getData().files.readFile(fileId),
      ),
    listDocuments: () =>
      sendRequest({ method: 'listDocuments' }, () => getData().documents.listDocuments()),
    addDocument: (request) =>
      sendRequest({ method: 'addDocument', target: request.id }, () => {
        const schema = createAddDocumentRequestSchema(getToday());
        return getData().documents.addDocument(parseRequest(schema, request));
      }),
    editDocument: (documentId, request) =>
      sendRequest({ method: 'editDocument', target: documentId }, () => {
        const schema = createEditDocumentRequestSchema(getToday());
        return getData().documents.editDocument(documentId, parseRequest(schema, request));
      }),
    deleteDocument: (documentId, scope) =>
      sendRequest({ method: 'deleteDocument', target: documentId }, () =>
        getData().documents.deleteDocument(documentId, scope),
      ),
  };
}

function matchesFilter(request: MemoryRequest, filter: Partial<MemoryRequest>): boolean {
  const { method = request.method, target = request.target } = filter;
  return method === request.method && target === request.target;
}

export function createMemoryBackend(options: MemoryBackendOptions): MemoryBackend {
  const sessionHolder = createSessionHolder(options.server);
  const requests: MemoryRequest[] = [];
  let injections: { fault: Fault; filter: Partial<MemoryRequest> }[] = [];

  async function sendRequest<T>(request: MemoryRequest, handleRequest: () => T): Promise<T> {
    if (!options.network.isConnected()) {
      throw new ApiError('network_unavailable', 'The device has no network connection');
    }
    requests.push(request);
    // Cloned, so that the caller shares no object with the server's state.
    const deliverRequest = async (): Promise<T> => structuredClone(handleRequest());
    const injection = injections.findLast(({ filter }) => matchesFilter(request, filter));
    return injection === undefined ? deliverRequest() : injection.fault(deliverRequest, request);
  }

  return {
    accounts: createAccountsApi(options.server, sessionHolder, sendRequest),
    records: createRecordsApi(options, sessionHolder, sendRequest),
    requests,
    injectFault(fault, filter = {}) {
      const injection = { fault, filter };
      injections.push(injection);
      return () => {
        injections = injections.filter((other) => other !== injection);
      };
    },
  };
}
