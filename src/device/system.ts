import type { Language } from '@vigenta/core';
import type { Unsubscribe } from './subscription';

export interface Clock {
  now(): Date;
  /** Fires when the wall-clock minute changes and when the app returns to the foreground. */
  onTick(listener: () => void): Unsubscribe;
}

export interface Locale {
  getLanguage(): Language;
  /** The IANA name of the zone that local `Date` values use. */
  getTimeZone(): string;
}

export interface Network {
  /** False only when the device is known to have no connection. */
  isConnected(): boolean;
  onChange(listener: () => void): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  onChange(listener: () => void): Unsubscribe;
}

export interface Haptics {
  triggerFeedback(kind: 'light' | 'success' | 'error'): void;
}

export interface SystemAppearance {
  /** Makes the keyboard and the system's dialogs follow the app's appearance setting. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
}
