import type { ComponentType } from 'react';
import type { Carrier } from './http.ts';

/** A file on the device that the user has chosen, dropped or pasted. */
export interface LocalFile {
  name: string;
  /** Some of a phone's document providers do not tell. */
  size: number | null;
  /** What this device's `FormData` takes. */
  body: Blob | { uri: string; name: string; type: string };
}

export interface CachedFile {
  key: string;
  size: number;
}

/** Downloads by key. Each is read through a URI, which the device's views and `save` accept. */
export interface FileCache {
  find(key: string): Promise<string | null>;
  /** Carries a request whose reply is the new URI. Only a whole, successful download is kept. */
  carrierInto(key: string): Carrier;
  list(): Promise<CachedFile[]>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
}

export interface DropHandlers {
  onFiles(files: LocalFile[]): void;
  onHover(hovering: boolean): void;
}

export interface DeviceFiles {
  /** Both pickers give an empty list when the user cancels. */
  pickDocuments(options?: {
    only?: 'pdf' | 'recording' | 'table';
    multiple?: boolean;
  }): Promise<LocalFile[]>;
  pickMedia(options?: { videos?: boolean; multiple?: boolean }): Promise<LocalFile[]>;
  /** Reports files dropped on a browser's window or pasted into it, until the result is called. */
  watchDrops?(handlers: DropHandlers): () => void;
  /** For reading offline: files stay until they are removed. */
  persistent: FileCache;
  /** For pictures and files to share or print: the device may evict them. */
  temporary: FileCache;
  /** A download in a browser; the share sheet, which also saves and prints, on a phone. */
  save(uri: string, file: { name: string; mime: string }): Promise<void>;
  /** Prints a PDF, in a browser. */
  print?(uri: string): Promise<void>;
}

/** Each lasts until the function that it returns is called. */
export interface Display {
  keepAwake(): () => void;
  /** Hides the system's bars. `onLeave` tells that the user brought them back. */
  fillScreen(onLeave: () => void): () => void;
  /** Arrow and page keys, which is also what pedals send. */
  watchPageKeys?(onTurn: (step: 1 | -1) => void): () => void;
}

export const MAX_ZOOM = 4;

export interface PdfViewProps {
  uri: string;
  /** From 1. */
  page: number;
  /** From 1, where the whole page fits, to `MAX_ZOOM`. */
  zoom: number;
  /** Names the page for screen readers. */
  label: string;
  onLoad(pages: number): void;
  onFail(reason: 'locked' | 'damaged' | 'unavailable'): void;
  /** The user swiped to this page, which may lie one past either end. */
  onSwipeTo(page: number): void;
  onZoom(zoom: number): void;
  /** From 0 at the view's left edge to 1 at its right. */
  onTap(across: number): void;
}

export interface MediaViewProps {
  url: string;
  kind: 'audio' | 'video';
  label: string;
  /** In seconds, like the position reported. */
  startAt: number;
  onPosition(seconds: number): void;
  onFail(): void;
}

export interface FileViews {
  /** One page at a time, with its neighbours ready. */
  PdfView: ComponentType<PdfViewProps>;
  /** Starts to play, with the system's controls. It is as wide as its parent. */
  MediaView: ComponentType<MediaViewProps>;
}
