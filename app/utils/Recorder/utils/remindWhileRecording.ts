import {ENTRY_KINDS} from '@journal/core/entries/entryKinds';
import {type Atom, atom} from 'jotai/vanilla';
import {oneAtATime} from '@/db/oneAtATime';
import type {AtomStore} from '@/types/Device';
import type {Notifier} from '@/utils/Notifier/Notifier';
import type {LiveSession} from '../types/LiveSession';

const NOTICE_ID = 'still-recording';
const REMIND_AFTER_MS = 3 * 3_600_000;

/** Keeps one reminder scheduled for three hours after the open session's start. */
export function remindWhileRecording(store: AtomStore, sessionAtom: Atom<LiveSession | null>, isOnAtom: Atom<boolean>, notifier: Notifier): void {
  const inTurn = oneAtATime();
  const dueAtom = atom((get) => {
    const session = get(sessionAtom);
    return session && get(isOnAtom) ? session.startedAt + REMIND_AFTER_MS : null;
  });

  async function align(): Promise<void> {
    const at = store.get(dueAtom);
    const session = store.get(sessionAtom);
    if (!at || !session) return notifier.cancel(NOTICE_ID);
    if (at <= Date.now() || !await notifier.requestPermission()) return;
    const body = `Your ${ENTRY_KINDS[session.type].noun} began three hours ago. Open the app to finish it.`;
    await notifier.schedule({id: NOTICE_ID, title: 'Still recording?', body, at});
  }

  // A reminder that cannot be set must not disturb the recording.
  store.sub(dueAtom, () => void inTurn(align).catch(console.warn));
}
