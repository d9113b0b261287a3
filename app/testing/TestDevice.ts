import {randomUUID} from 'node:crypto';
import {createClient} from '../openapi-client/client';
import type {Device} from '../types/Device';
import type {Transport} from '../utils/ApiGateway/types/Transport';
import {createDataServices, type DataServices} from '../utils/createDataServices';
import {sendOverFetch} from './sendOverFetch';
import {SqliteFile} from './SqliteFile';
import {TINY_JPEG} from './tinyJpeg';

const NEVER = new Promise<never>(() => undefined);

/** The real data services on a device of their own, with no React Native: any number can run in Jest or plain Node. */
export class TestDevice {
  readonly database = new SqliteFile();
  readonly files = new Set<string>();
  /** Each call that left the device, as "METHOD /api/path?query". */
  readonly calls: string[] = [];
  secret: string | null = null;
  isOnline = true;
  isKeychainLocked = false;
  /** Replace it to tamper with calls. */
  transport: Transport = sendOverFetch;
  services!: DataServices;
  private life = 0;
  private onChance = () => {};

  constructor(private readonly serverUrl: string) {}

  get entries() {
    return this.services.history.view.entries;
  }

  get pendingCount() {
    return this.services.store.get(this.services.outbox.pendingCountAtom);
  }

  /** Starts the app, killing it first if it runs. */
  async launch() {
    this.kill();
    this.services = createDataServices(this.parts(this.life));
    await this.services.ready;
    this.services.start();
    return this;
  }

  kill() {
    this.life++;
    this.database.kill();
    this.services?.stop();
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    if (isOnline) this.onChance();
  }

  private parts(life: number): Device {
    // A dead process neither starts anything nor hears how it ended.
    const whileAlive = <Args extends unknown[], Result>(work: (...args: Args) => Result | Promise<Result>) => async (...args: Args) => {
      if (life !== this.life) return NEVER;
      return (async () => work(...args))().finally(() => life === this.life || NEVER);
    };
    return {
      serverUrl: this.serverUrl,
      client: createClient(),
      openDatabase: whileAlive(this.database.open),
      transport: whileAlive((call: Parameters<Transport>[0]) => {
        if (!this.isOnline) throw new Error('Offline');
        this.calls.push(`${call.method} ${call.url.slice(this.serverUrl.length)}`);
        return this.transport(call);
      }),
      secrets: {
        read: whileAlive(() => this.isKeychainLocked ? Promise.reject(new Error('Locked')) : this.secret),
        write: whileAlive((secret: string) => void (this.secret = secret)),
        clear: whileAlive(() => void (this.secret = null)),
      },
      photoFiles: {
        store: whileAlive((id: string) => void this.files.add(id)),
        uriOf: whileAlive((id: string) => this.files.has(id) ? `file:///${id}` : null),
        uploadOf: whileAlive((id: string) => this.files.has(id) ? TINY_JPEG as unknown as Blob : null),
        remove: whileAlive((id: string) => void this.files.delete(id)),
      },
      pickImages: async () => ['file:///picked'],
      shrinkImage: async (uri) => ({uri, width: 8, height: 6}),
      newId: randomUUID,
      watchForChances: (onChance) => {
        this.onChance = onChance;
        return () => this.onChance = () => {};
      },
    };
  }
}
