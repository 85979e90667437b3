import type { ComponentType } from 'react';

import type { PushGateway } from './push';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and then with each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export type ThemePreference = 'system' | 'light' | 'dark';

export interface NativeTheme {
  /** Applies the theme to what the phone draws for the app: alerts, pickers and the share sheet. */
  setPreference(preference: ThemePreference): void;
}

export interface ConfirmOptions {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  confirm(options: ConfirmOptions): Promise<boolean>;
}

export interface DateTimeDialogProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  appearance: { scheme: 'light' | 'dark'; accentColor: string; surfaceColor: string; backdropColor: string };
  onConfirm(value: Date): void;
  onDismiss(): void;
}

export interface Links {
  /** Rejects when no app on the phone can open `url`. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export type PickResult<Value> = { status: 'picked'; value: Value } | { status: 'cancelled' } | { status: 'denied' };

export interface PickedContact {
  name: string;
  phonesAndEmails: string[];
}

export interface ContactPicker {
  pickContact(): Promise<PickResult<PickedContact>>;
}

export interface LocalFile {
  uri: string;
  name: string;
  /** What `FormData.append` takes for this file. */
  formPart: Blob;
}

export interface PhotoOptions {
  source: 'camera' | 'gallery';
  /** The longer side is reduced to this many pixels. */
  maxSize: number;
  isSquare?: boolean;
}

export interface PhotoPicker {
  pickPhoto(options: PhotoOptions): Promise<PickResult<LocalFile>>;
}

export interface DocumentPicker {
  /** Resolves to undefined when the member cancels. */
  pickDocument(): Promise<LocalFile | undefined>;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareTextFile(file: { name: string; mimeType: string; content: string }): Promise<void>;
  /** Shares a JPEG that a screen has shown, from the image cache when it is there. */
  shareImage(url: string): Promise<void>;
}

export interface CalendarEvent {
  title: string;
  location: string;
  startDate: Date;
  endDate: Date;
}

export interface Calendar {
  /** Opens the phone's own event editor, prefilled. */
  presentEvent(event: CalendarEvent): Promise<'presented' | 'denied'>;
}

export interface CrashReporter {
  setMemberId(memberId: string | null): void;
  reportError(error: unknown): void;
}

/** The adapters that the release and a development phone share. */
export interface DeviceAdapters {
  secureStorage: SecureStorage;
  networkMonitor: NetworkMonitor;
  nativeTheme: NativeTheme;
  dialogs: Dialogs;
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
  links: Links;
  contactPicker: ContactPicker;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  sharing: Sharing;
  calendar: Calendar;
}

/** Everything that an entry point hands to `<App>`. */
export interface Dependencies extends DeviceAdapters {
  apiUrl: string;
  pushGateway: PushGateway;
  crashReporter: CrashReporter;
}
