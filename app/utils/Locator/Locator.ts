import type {Position} from '@journal/core/geo/position';
import {type Fix, isPlace} from '@journal/core/tracking/fixRules';
import {atom} from 'jotai/vanilla';
import {oneAtATime} from '@/db/oneAtATime';
import type {AtomStore} from '@/types/Device';
import {resultWithin} from './utils/resultWithin';
import type {LocationAccess, LocationDevice} from './types/LocationDevice';

const LOCATE_TIMEOUT_MS = 15_000;

export const NOT_LOCATED = "Couldn't find you. Check that location is on and allowed";

export const isAllowed = (access: LocationAccess | null): boolean => access === 'precise' || access === 'approximate';

/** Location permission, and where the device is now. */
export class Locator {
  /** Null until it has been read. */
  readonly accessAtom = atom<LocationAccess | null>(null);
  /** The device is watched only while something reads this, and only if that needs no prompt. */
  readonly positionAtom = atom<Position | null>(null);
  private readonly inTurn = oneAtATime();
  private isWanted = false;
  private endWatch: (() => void) | null = null;
  /** The latest position from the watch that is running now. */
  private watched: Position | null = null;

  constructor(private readonly store: AtomStore, readonly device: LocationDevice) {
    this.positionAtom.onMount = () => {
      this.isWanted = true;
      void this.refreshAccess();
      return () => {
        this.isWanted = false;
        void this.alignWatch();
      };
    };
  }

  /** Never prompts. The member can change the permission while the app is in the background. */
  async refreshAccess(): Promise<LocationAccess> {
    return this.setAccess(await this.device.readAccess());
  }

  /** Prompts if the system still will. */
  async requestAccess(): Promise<LocationAccess> {
    const access = await this.device.readAccess();
    return this.setAccess(isAllowed(access) ? access : await this.device.askAccess());
  }

  /** May prompt. Null if the member refuses or no position comes in time. */
  async currentPosition(): Promise<Position | null> {
    if (!isAllowed(await this.requestAccess())) return null;
    // A watched device that stands still may give no fresh fix, however long it is asked.
    return this.watched ?? resultWithin(LOCATE_TIMEOUT_MS, async () => this.publish(await this.device.locate()));
  }

  private async setAccess(access: LocationAccess): Promise<LocationAccess> {
    this.store.set(this.accessAtom, access);
    if (!isAllowed(access)) this.store.set(this.positionAtom, null);
    await this.alignWatch();
    return access;
  }

  private publish(fix: Fix): Position | null {
    if (!isPlace(fix)) return null;
    const position = {lat: fix.lat, lng: fix.lng};
    this.store.set(this.positionAtom, position);
    return position;
  }

  private alignWatch(): Promise<void> {
    return this.inTurn(async () => {
      if (this.isWanted && isAllowed(this.store.get(this.accessAtom))) {
        // A watch that cannot start, or ends, only leaves the position unknown, and the next refresh tries again.
        this.endWatch ??= await this.device.watch(this.onWatched, this.dropWatch).catch(() => null);
      } else {
        this.dropWatch();
      }
    });
  }

  private readonly onWatched = (fix: Fix): void => {
    this.watched = this.publish(fix) ?? this.watched;
  };

  private readonly dropWatch = (): void => {
    this.endWatch?.();
    this.endWatch = null;
    this.watched = null;
  };
}
