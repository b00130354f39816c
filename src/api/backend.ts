import type {
  AddDocumentRequest,
  CardType,
  Company,
  CompanyLink,
  CompanyLinkRequest,
  CompanySummary,
  DeleteScope,
  DeviceRegistration,
  DocumentRecord,
  DriverDetail,
  DriverListQuery,
  DriverPage,
  EditDocumentRequest,
  FileMimeType,
  FleetOverview,
  MandatoryType,
  Notice,
  NotificationPrefs,
  OtpRequest,
  OtpVerifyRequest,
  PageReading,
  Profile,
  ReviewQueuePage,
  ReviewRequest,
  SignInRequest,
  SignUpRequest,
  UploadedFile,
  User,
} from '@vigenta/core';
import type { Unsubscribe } from '../device/subscription';

/** A file in the phone's `FileStorage`. */
export interface StoredFile {
  fileName: string;
  mime: FileMimeType;
}

export interface TransferOptions {
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface ImageRequest {
  fileId: string;
  /** `pdfPage` is 1-based, and selects a page of a PDF rendered as an image. */
  variant: 'original' | 'thumbnail' | { pdfPage: number };
}

/** Tokens stay behind this interface, in the keystore. */
export interface AccountsApi {
  signUp(request: SignUpRequest): Promise<void>;
  requestOtp(request: OtpRequest): Promise<void>;
  requestPasswordReset(request: OtpRequest): Promise<void>;
  verifyOtp(request: OtpVerifyRequest): Promise<User>;
  signIn(request: SignInRequest): Promise<User>;
  /** Names the account whose data the app has opened. Stored tokens of another account count as expired. */
  resumeSession(userId: string): void;
  /** Succeeds offline: it removes the local tokens, and revokes the session when the server is reachable. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Fires when the server refuses the refresh token, or the keystore has none. */
  onSessionExpired(listener: () => void): Unsubscribe;
}

export interface RecordsApi {
  /** Null until the driver has saved a profile. */
  getProfile(): Promise<Profile | null>;
  saveProfile(profile: Profile): Promise<Profile>;
  uploadFile(file: StoredFile, options?: TransferOptions): Promise<UploadedFile>;
  downloadFile(fileId: string, options?: TransferOptions): Promise<Uint8Array>;
  listDocuments(): Promise<DocumentRecord[]>;
  addDocument(request: AddDocumentRequest): Promise<DocumentRecord>;
  editDocument(documentId: string, request: EditDocumentRequest): Promise<DocumentRecord>;
  deleteDocument(documentId: string, scope: DeleteScope): Promise<void>;
}

export interface ReadingApi {
  readPage(type: CardType, file: StoredFile, options?: TransferOptions): Promise<PageReading>;
}

export interface NotificationsApi {
  getPrefs(): Promise<NotificationPrefs>;
  savePrefs(prefs: NotificationPrefs): Promise<NotificationPrefs>;
  registerDevice(registration: DeviceRegistration): Promise<void>;
  unregisterDevice(): Promise<void>;
  listNotices(): Promise<Notice[]>;
  acknowledgeNotice(noticeId: string): Promise<void>;
}

export interface CompanyLinkApi {
  getLink(): Promise<CompanyLink>;
  previewCompany(inviteCode: string): Promise<CompanySummary>;
  requestLink(request: CompanyLinkRequest): Promise<CompanyLink>;
  deleteLink(): Promise<void>;
}

export interface ReviewApi {
  getCompany(): Promise<Company>;
  saveMandatoryTypes(mandatoryTypes: MandatoryType[]): Promise<Company>;
  replaceInviteCode(): Promise<Company>;
  getFleetOverview(): Promise<FleetOverview>;
  listDrivers(query: DriverListQuery): Promise<DriverPage>;
  getDriver(driverId: string): Promise<DriverDetail>;
  listReviewQueue(offset: number): Promise<ReviewQueuePage>;
  reviewDocument(documentId: string, request: ReviewRequest): Promise<void>;
  reviewDriver(driverId: string, request: ReviewRequest): Promise<void>;
  removeDriver(driverId: string): Promise<void>;
  /** Returns a `data:` URI, so that a driver's image never reaches a disk cache. */
  getImageDataUri(request: ImageRequest): Promise<string>;
}

/** Every method rejects with an `ApiError`. */
export interface Backend {
  accounts: AccountsApi;
  records: RecordsApi;
  reading: ReadingApi;
  notifications: NotificationsApi;
  companyLink: CompanyLinkApi;
  review: ReviewApi;
}
