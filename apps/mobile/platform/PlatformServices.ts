import type { AxiosRequestConfig } from "axios";
import type { ComponentType, PropsWithChildren, ReactNode } from "react";

import type { MessageListProps } from "../components/chat/MessageList";
import type { ZoomGalleryProps } from "../components/media/ZoomGallery";

export type Unsubscribe = () => void;

export type KeyValueStore = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

/** A temporary file. `type` is its MIME type, and `uri` is valid until the app restarts. */
export type LocalFile = { uri: string; name: string; type: string; byteSize: number };

export type LocalImage = LocalFile & { width: number; height: number };

export type FileContent = { name: string; type: string; content: string | Uint8Array<ArrayBuffer> };

export type FileService = {
  readBytes: (uri: string) => Promise<Uint8Array<ArrayBuffer>>;
  writeTemporaryFile: (file: FileContent) => Promise<LocalFile>;
  deleteTemporaryFiles: () => Promise<void>;
  /** Returns a multipart body whose `file` part is `file`. */
  createFormData: (file: LocalFile) => Promise<FormData>;
  openFile: (file: LocalFile) => Promise<void>;
  shareFile: (file: LocalFile) => Promise<void>;
  /** Resolves to false if the user cancels the choice of a directory. */
  saveFile: (file: LocalFile) => Promise<boolean>;
};

/** Durable copies of the files that drafts refer to. */
export type AttachmentStore = {
  saveAttachment: (id: string, sourceUri: string) => Promise<void>;
  /** Resolves to null if no file is stored under `id`. */
  getAttachmentUri: (id: string) => Promise<string | null>;
  listAttachmentIds: () => Promise<string[]>;
  deleteAttachment: (id: string) => Promise<void>;
};

export type PickImagesOptions = { maxCount: number; shouldKeepTransparency: boolean };

/** A cancelled picker resolves to an empty array. */
export type PickerService = {
  requestPhotoPermission: () => Promise<boolean>;
  /** Resolves to re-encoded images that are at most 1,600 px wide. */
  pickImages: (options: PickImagesOptions) => Promise<LocalImage[]>;
  pickDocuments: (options: { mimeTypes: string[]; isMultiple?: boolean }) => Promise<LocalFile[]>;
};

/** Lengths are in points. `html` must declare the same size and margin in an `@page` rule. */
export type PrintDocument = {
  html: string;
  fileName: string;
  pageWidth: number;
  pageHeight: number;
  pageMargin: number;
};

/** Inter's two weights, as URLs that the HTML of a `PrintDocument` can load. */
export type DocumentFonts = { regularUrl: string; boldUrl: string };

/** A browser can print a document, but gives the page no access to the resulting PDF. */
export type PdfRenderer =
  | { output: "file"; renderPdf: (document: PrintDocument) => Promise<LocalFile> }
  | { output: "print-dialog"; printDocument: (document: PrintDocument) => Promise<void> };

export type PushPermission = "granted" | "denied" | "undetermined";

export type PushService = {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  getDeviceToken: () => Promise<{ token: string; platform: "ios" | "android" }>;
  /** Reports the `link` of each tapped notification, including one that launched the app. */
  subscribeToTaps: (listener: (link: string) => void) => Unsubscribe;
};

export type BrowserService = {
  setPageTitle: (title: string) => void;
  subscribeToEscapeKey: (listener: () => void) => Unsubscribe;
};

export type CrashReporter = { reportError: (error: unknown) => void };

/** Dates are `YYYY-MM-DD`. `children` draws the field, and must not handle presses itself. */
export type DatePickerProps = {
  value: string | null;
  onChange: (value: string) => void;
  minimumDate?: string;
  maximumDate?: string;
  accessibilityLabel: string;
  children: ReactNode;
};

export type HtmlPreviewProps = { html: string; accessibilityLabel: string };

/** Everything that differs between a phone, a browser and a test. An entry point builds it. */
export type PlatformServices = {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  httpAdapter: AxiosRequestConfig["adapter"];
  createWebSocket: (url: string) => WebSocket;
  /** Reports the current state, then each change. */
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => Unsubscribe;
  storage: KeyValueStore;
  tokenStore: KeyValueStore;
  files: FileService;
  attachments: AttachmentStore;
  pickers: PickerService;
  pdfRenderer: PdfRenderer;
  loadDocumentFonts: () => Promise<DocumentFonts>;
  /** Turns a route path, such as `/jobs/{id}`, into a link that other people can open. */
  createLinkUrl: (path: string) => string;
  shareLink: (url: string) => Promise<"shared" | "copied">;
  /** Null in the web version. */
  push: PushService | null;
  /** Null on a phone. */
  browser: BrowserService | null;
  crashReporter: CrashReporter;
  /** Wraps the app, and supplies `PlatformViews`. */
  UiProvider: ComponentType<PropsWithChildren>;
  MessageList: ComponentType<MessageListProps>;
  ZoomGallery: ComponentType<ZoomGalleryProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Fills its parent. Scripts and navigation are disabled. */
  HtmlPreview: ComponentType<HtmlPreviewProps>;
};
