import type glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { PushPayload } from '@ripieno/contract/notifications';
import type { Point } from '@ripieno/contract/places/points';
import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Palette } from '../theme/palettes.ts';
import type { DeviceFiles, Display, FileViews } from './device-files.ts';
import type { MapViewProps } from './map-view.ts';
import type { Navigators } from './navigators.ts';
import type { PushGateway } from './push-gateway.ts';

export interface Tokens {
  accessToken: string;
  /** Absent in a browser, whose scripts never see it. */
  refreshToken?: string;
}

/** Where tokens rest: the keychain on a phone, memory in a browser. */
export interface SessionVault {
  /** The server keeps the refresh token in an HttpOnly cookie instead of handing it over. */
  usesCookie: boolean;
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

/** A date is `YYYY-MM-DD` and a time `HH:mm`, both without a zone; `''` is no value yet. */
export interface MomentInputProps {
  value: string;
  onChange(value: string): void;
  onBlur?(): void;
  /** Enter was pressed. */
  onSubmit?(): void;
  /** For screen readers and the picker's title. The field draws the label and the frame. */
  label: string;
  invalid?: boolean;
  /** Takes what can be focused when the value is wrong, where the device has such a thing. */
  focusRef?(input: { focus(): void } | null): void;
}

export interface GradientProps {
  colors: (string | number)[];
  locations?: number[];
  start?: { x: number; y: number };
  end?: { x: number; y: number };
  style?: StyleProp<ViewStyle>;
}

export interface GlyphProps {
  name: keyof typeof glyphMap;
  size: number;
  color: string;
  accessible?: boolean;
  role?: 'img';
  'aria-label'?: string;
  'aria-hidden'?: boolean;
}

export interface ModalProps {
  visible: boolean;
  /** The dialog's accessible name in a browser. */
  label: string;
  /** Called on Escape, Android's Back and VoiceOver's escape gesture. */
  onRequestClose(): void;
  /** Called once the modal has been dismissed, except on Android. */
  onDismiss?(): void;
  children: ReactNode;
}

export interface ScreenContainerProps {
  isActive: boolean;
  children: ReactNode;
}

export interface NativeViews extends FileViews, Navigators {
  /** A Material Design icon. A phone has the whole font, a browser only the icons in use. */
  Glyph: ComponentType<GlyphProps>;
  DateInput: ComponentType<MomentInputProps>;
  TimeInput: ComponentType<MomentInputProps>;
  Gradient: ComponentType<GradientProps>;
  /** A transparent layer that covers the whole window. */
  Modal: ComponentType<ModalProps>;
  /** May suspend while it loads. An Android build without a map key has none. */
  MapView?: ComponentType<MapViewProps>;
  /** Manages a screen's visibility and focus. On a phone, the native navigator does. */
  ScreenContainer?: ComponentType<ScreenContainerProps>;
}

export type NotifierPermission = 'granted' | 'denied' | 'undecided' | 'unsupported';

export interface Notifier {
  permission(): Promise<NotifierPermission>;
  /** Call it from a tap: browsers ignore it otherwise. */
  requestPermission(): Promise<void>;
  /** Leads to where a refusal can be undone, if the device allows that. */
  openSettings?(): void;
  /** Does nothing without permission. */
  show(payload: PushPayload): Promise<void>;
  /** Removes every displayed notification. */
  dismissAll(): Promise<void>;
  /** Reports the `path` of a tapped notification. Returns the function that stops it. */
  onOpen(handler: (path: string) => void): () => void;
}

export type ServerProblem = 'malformed' | 'insecure' | 'unreachable' | 'notRipieno';

export interface ServerSelector {
  /** The server of the build's settings. */
  defaultUrl: string;
  /** Remounts the app on the server at `address`, or resolves to the reason why it cannot. */
  selectServer(address: string): Promise<ServerProblem | null>;
}

/** All that differs between a phone and a browser. Each entry point hands one to `App`. */
export interface Device {
  /** Such as `https://band.example.org`, without a closing slash. */
  serverUrl: string;
  /** Absent in a browser, where the server is the page's origin. */
  serverSelector?: ServerSelector;
  vault: SessionVault;
  copyText(text: string): Promise<void>;
  haptic(kind: 'selection' | 'success' | 'warning'): void;
  openUrl(url: string): Promise<void>;
  /** Tags such as `fr-BE`, the most wanted first. */
  languages(): readonly string[];
  /** An IANA name such as `Europe/Paris`. */
  timeZone(): string;
  /** Asks for permission if need be. Gives the rounded place, or null if there is none to give. */
  locate(): Promise<Point | null>;
  /** Reports the network state now and on each change. Returns the function that unsubscribes. */
  watchNetwork(listener: (isConnected: boolean) => void): () => void;
  /** Reports when another browser tab writes `key`. Returns the function that unsubscribes. */
  watchStorageKey?(key: string, listener: () => void): () => void;
  /** Precaches the app's own files in a browser, so that it can start offline. */
  cacheAppFiles?(): void;
  hideSplash(): void;
  /** Has a browser ask before its tab closes, until the returned function is called. */
  warnBeforeClose?(): () => void;
  /** Has a browser fetch the app anew, as it must once an update has replaced its files. */
  reload?(): void;
  /** Colours what a browser draws itself, such as scroll bars and focus rings. */
  matchPalette?(palette: Palette): void;
  /** A browser's font size setting, for which react-native-web always reports 1. */
  fontScale?: number;
  notifier: Notifier;
  files: DeviceFiles;
  display: Display;
  views: NativeViews;
  push?: { gateway: PushGateway; deviceToken(): Promise<string> };
}
