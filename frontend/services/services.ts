import type { Contract, RequestInput, ResponseOutput } from '@quadhop/domain/contract';
import type { Coordinates } from '@quadhop/domain/geo/distance';
import type { ComponentType } from 'react';

import type { Database, Unsubscribe } from './database';
import type { HostingServices } from './hosting/hosting-services';
import type { MapViewProps } from './map-view';
import type { PassServices } from './passes/pass-services';

export interface AuthService {
  /** Reports the signed-in uid, or null, once it is known and at every change. */
  subscribe(onChange: (uid: string | null) => void): Unsubscribe;
  signInWithToken(token: string): Promise<void>;
  signOut(): Promise<void>;
}

export interface FunctionsService {
  /** Rejects with an `AppError`. */
  call<C extends Contract>(contract: C, request: RequestInput<C>): Promise<ResponseOutput<C>>;
}

export interface BackendServices {
  auth: AuthService;
  database: Database;
  functions: FunctionsService;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeyValueStorage extends SecureStorage {
  getAllKeys(): Promise<readonly string[]>;
}

/** `denied` can be asked again. `blocked` can be changed only in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface LocationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  watchPosition(onPosition: (coordinates: Coordinates) => void): Promise<Unsubscribe>;
}

export interface SystemService {
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  shareLink(link: { title: string; url: string }): Promise<void>;
  copyText(text: string): Promise<void>;
  playHaptic(type: 'success' | 'warning' | 'error'): void;
  /** Returns a random id for a new document. */
  createId(): string;
  /** Returns the SHA-256 of `text` as lower-case hex. */
  getSha256(text: string): Promise<string>;
  subscribeToConnectivity(onChange: (isOnline: boolean) => void): Unsubscribe;
  /** Reports the URL that opened the app, and each later one. */
  subscribeToLinks(onLink: (url: string) => void): Unsubscribe;
}

export interface DeviceServices {
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  location: LocationService;
  system: SystemService;
  MapView: ComponentType<MapViewProps>;
}

/** Everything outside the app's own code. The entry point supplies it to the root component. */
export type Services = BackendServices & DeviceServices & HostingServices & PassServices;
