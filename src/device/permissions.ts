export const PERMISSION_NAMES = ['notifications', 'camera', 'photos'] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** `undetermined`: the user has not been asked yet. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export class PermissionDeniedError extends Error {
  override readonly name = 'PermissionDeniedError';
}

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt if the platform still allows one. The photo picker needs no prompt. */
  requestPermission(name: Exclude<PermissionName, 'photos'>): Promise<PermissionStatus>;
  openSettings(name: PermissionName): Promise<void>;
}
