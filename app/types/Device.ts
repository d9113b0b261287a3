import type {createStore} from 'jotai/vanilla';
import type {SqliteConnection} from '@/db/runStatement';
import type {Client} from '@/openapi-client/client';
import type {Transport} from '@/utils/ApiGateway/types/Transport';

export type AtomStore = ReturnType<typeof createStore>;

export type SecretStore = {
  read: () => Promise<string | null>;
  write: (secret: string) => Promise<void>;
  clear: () => Promise<void>;
};

export type ShrunkImage = {uri: string; width: number; height: number};

/** Lasting storage for images, by media id. */
export type PhotoFiles = {
  store: (id: string, temporaryUri: string) => Promise<void>;
  /** What an image view can show, or null if there is no such file. */
  uriOf: (id: string) => Promise<string | null>;
  /** What a form can upload, or null if there is no such file. */
  uploadOf: (id: string) => Promise<Blob | null>;
  remove: (id: string) => Promise<void>;
};

/** All that the data services need from a phone, a browser or a simulation of one. */
export type Device = {
  /** The server's address, without `/api`. */
  serverUrl: string;
  client: Client;
  transport: Transport;
  openDatabase: () => Promise<SqliteConnection>;
  secrets: SecretStore;
  photoFiles: PhotoFiles;
  pickImages: (limit: number) => Promise<string[]>;
  shrinkImage: (uri: string) => Promise<ShrunkImage>;
  newId: () => string;
  /** Calls back when the network returns or the app comes to the front, until the returned function is called. */
  watchForChances: (onChance: () => void) => () => void;
};
