import type { Result } from './result';

/** The part of AsyncStorage that the app uses. Every call rejects on failure. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type SecureStorage = Pick<KeyValueStorage, 'getItem' | 'setItem'>;

/** One private directory for the files that the app hands to the share sheet. */
export interface FileService {
  /** Replaces any file of that name and returns its URI. Text is written as UTF-8. */
  writeFile(fileName: string, content: string | Uint8Array): Promise<string>;
  /** Does nothing when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
  getFreeBytes(): Promise<number>;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface ShareService {
  shareFile(uri: string, options: { mimeType: string; dialogTitle: string }): Promise<void>;
}

export interface PrintJob {
  /** Self-contained, and already split into pages. */
  html: string;
  widthPt: number;
  heightPt: number;
}

export interface PrintService {
  /** Prints with no margins, and leaves no file behind. */
  printToPdf(job: PrintJob): Promise<Uint8Array>;
}

export interface GlSnapshotService {
  /** Encodes the frame that was just drawn to `gl` and not yet presented. */
  capturePng(gl: WebGL2RenderingContext): Promise<Uint8Array>;
}

export interface Haptics {
  /** The light tick of a selection that changes. It never throws. */
  playTick(): void;
}

export interface Clock {
  getDate(): Date;
}

export interface IdGenerator {
  createId(): string;
}

export interface DeviceLocale {
  /** ISO 639 codes, most preferred first. */
  languageCodes: string[];
  isMetric: boolean;
}

export interface Entitlement {
  premium: boolean;
  productId: string | null;
  /** An ISO timestamp; null when the store reports no end date. */
  expiresAt: string | null;
  /** The ISO timestamp of the store's answer. */
  checkedAt: string;
}

export interface FreeTrial {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

export interface SubscriptionPlan {
  productId: string;
  period: 'monthly' | 'annual';
  /** Formatted by the store, in the user's currency. */
  priceText: string;
  /** Null when the plan has no trial or this user is not eligible for it. */
  freeTrial: FreeTrial | null;
}

export type StoreError = 'offline' | 'unavailable' | 'refused' | 'cancelled' | 'pending';
export type StoreResult<T> = Result<T, StoreError>;

/** No call rejects. A successful `Entitlement` is a definite answer from the store. */
export interface SubscriptionService {
  getPlans(): Promise<StoreResult<SubscriptionPlan[]>>;
  purchase(productId: string): Promise<StoreResult<Entitlement>>;
  restore(): Promise<StoreResult<Entitlement>>;
  getEntitlement(): Promise<StoreResult<Entitlement>>;
  /** Reports renewals, refunds and purchases that complete later. Returns an unsubscribe function. */
  addChangeListener(listener: () => void): () => void;
}

/** Build settings. A link with no URL is not shown. */
export interface LegalUrls {
  privacyPolicy?: string;
  termsOfUse?: string;
}

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface Services {
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  files: FileService;
  filePicker: FilePicker;
  share: ShareService;
  print: PrintService;
  glSnapshot: GlSnapshotService;
  haptics: Haptics;
  clock: Clock;
  ids: IdGenerator;
  locale: DeviceLocale;
  subscription: SubscriptionService;
  legalUrls: LegalUrls;
}
