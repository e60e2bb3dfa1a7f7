import type { ComponentType } from 'react';

import type { DatabaseDriver } from '../db/connection';
import type { PickedFile, TextFile } from '../domain/textFile';
import type { LocalDate } from '../domain/types';

export type DatePickerProps = {
  initialDate: LocalDate;
  minimumDate?: LocalDate;
  /** Not called when the user cancels. */
  onPick: (date: LocalDate) => void;
};

export type Subscription = { remove: () => void };

export type ShareOptions = { mimeType: string; UTI: string };

/** Everything that differs outside a phone. The entry point passes it to `App`. */
export type Services = {
  database: DatabaseDriver;
  createId: () => string;
  files: {
    /** Returns the URI of the written file. */
    writeExport: (file: TextFile) => Promise<string>;
    deleteExports: () => Promise<void>;
    /** Resolves to null when the user cancels. */
    pickFile: () => Promise<PickedFile | null>;
  };
  sharing: {
    isAvailableAsync: () => Promise<boolean>;
    shareAsync: (uri: string, options: ShareOptions) => Promise<void>;
  };
  copyToClipboard: (text: string) => Promise<void>;
  haptics: { playTick: () => void; playSuccess: () => void };
  /** The listener returns true to consume a press of Android's back button. */
  addBackListener: (listener: () => boolean) => Subscription;
  /** Calls the listener with the current state, and again on each change. */
  addScreenReaderListener: (listener: (isEnabled: boolean) => void) => Subscription;
  /** Sets the scheme of keyboards, pickers and other system views. */
  setColorScheme: (scheme: 'light' | 'dark' | 'auto') => void;
  /** Opened as an overlay, which it closes itself. */
  DatePicker: ComponentType<DatePickerProps>;
};
