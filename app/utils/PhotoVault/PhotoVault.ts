import {mediaIdOf, mediaUrlOf, type Photo} from '@journal/core/media/mediaUrl';
import {eq, lt, type SQL} from 'drizzle-orm';
import type {LocalDatabase} from '@/db/createLocalDatabase';
import {isAmong} from '@/db/isAmong';
import {photoCopies} from '@/db/schema/photos';
import type {Device} from '@/types/Device';
import type {Gatekeeper} from '@/utils/Gatekeeper/Gatekeeper';

const KEEP_MS = 30 * 24 * 3_600_000;

type Holder = () => Promise<string[]>;

/** The images that were picked or captured on this device. */
export class PhotoVault {
  private readonly holders: Holder[] = [];

  constructor(
    private readonly db: LocalDatabase,
    private readonly device: Pick<Device, 'photoFiles' | 'pickImages' | 'shrinkImage' | 'newId'>,
    private readonly gatekeeper: Gatekeeper,
  ) {}

  /** Lets the member choose up to `limit` photos, and keeps them. Empty if they cancel. */
  async pick(limit = 1): Promise<Photo[]> {
    const photos: Photo[] = [];
    // One at a time, as a decoded photo takes a lot of memory. A browser's picker ignores the limit.
    for (const uri of (await this.device.pickImages(limit)).slice(0, limit)) photos.push(await this.keep(uri));
    return photos;
  }

  /** Shrinks and re-encodes an image into lasting storage. It is uploaded with the first change that names its URL. */
  async keep(temporaryUri: string): Promise<Photo> {
    const memberId = this.gatekeeper.requireMemberId();
    const {uri, width, height} = await this.device.shrinkImage(temporaryUri).catch((cause: unknown) => {
      throw new Error("Couldn't read that image. Choose a JPEG, PNG or WebP photo.", {cause});
    });
    const id = this.device.newId();
    const url = mediaUrlOf(id);
    // The row comes first, so that a kill leaves no file that the sweep cannot find.
    await this.db.insert(photoCopies).values({url, memberId, keptAt: Date.now()});
    await this.device.photoFiles.store(id, uri);
    return {url, width, height};
  }

  localUriOf(url: string): Promise<string | null> {
    return this.device.photoFiles.uriOf(mediaIdOf(url));
  }

  /** A holder lists the media URLs that it still needs, for any member. */
  addHolder(holder: Holder): void {
    this.holders.push(holder);
  }

  /** Removes month-old copies that no holder needs. It runs at launch, when no form is open. */
  sweep(): Promise<void> {
    return this.remove(lt(photoCopies.keptAt, Date.now() - KEEP_MS), this.holders);
  }

  /** Removes these copies now, unless a holder needs them. */
  release(urls: string[]): Promise<void> {
    return this.remove(isAmong(photoCopies.url, urls), this.holders);
  }

  removeAllOf(memberId: string): Promise<void> {
    return this.remove(eq(photoCopies.memberId, memberId), []);
  }

  private async remove(which: SQL, holders: Holder[]): Promise<void> {
    const urls = new Set((await this.db.select().from(photoCopies).where(which)).map(({url}) => url));
    if (urls.size === 0) return;
    // A photo moves from a session to the queue, whose holder was added first: asking it last cannot miss one in transit.
    for (const holder of [...holders].reverse()) for (const url of await holder()) urls.delete(url);
    for (const url of urls) await this.device.photoFiles.remove(mediaIdOf(url));
    await this.db.delete(photoCopies).where(isAmong(photoCopies.url, [...urls]));
  }
}
