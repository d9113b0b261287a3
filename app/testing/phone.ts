import {SqliteFile} from './SqliteFile';
import {TINY_JPEG} from './tinyJpeg';

type Size = {width: number; height: number};

/** What the stand-ins for a phone's native modules hold. It outlives a relaunch, and is wiped before each test. */
class Phone {
  database = new SqliteFile();
  readonly keychain = new Map<string, string>();
  readonly files = new Map<string, Buffer>();
  readonly imageSizes = new Map<string, Size>();
  readonly networkListeners = new Set<(state: {isConnected: boolean; isInternetReachable: boolean}) => void>();
  isOnline = true;
  /** What the photo picker returns next; empty is a cancel. */
  picked: string[] = [];

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    for (const listener of this.networkListeners) listener({isConnected: isOnline, isInternetReachable: isOnline});
  }

  /** Has the member choose photos of these sizes when the picker next opens. */
  willPick(...sizes: Size[]) {
    this.picked = sizes.map((size) => this.addCachedImage(size));
  }

  addCachedImage(size: Size) {
    const uri = `file:///cache/${this.imageSizes.size}.jpg`;
    this.files.set(uri, TINY_JPEG);
    this.imageSizes.set(uri, size);
    return uri;
  }

  wipe() {
    this.database.kill();
    this.database = new SqliteFile();
    for (const held of [this.keychain, this.files, this.imageSizes, this.networkListeners]) held.clear();
    this.isOnline = true;
    this.picked = [];
  }
}

export const phone = new Phone();
