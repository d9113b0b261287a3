import type {InitialState} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {Area} from '@/utils/Doorway/Doorway';
import {launchLink} from './launchLink';
import {LINKS} from './links';

const JOURNAL: InitialState = {routes: [{name: 'Tabs', state: {routes: [{name: 'Journal'}]}}]};

type Opening = {path?: string; state?: InitialState};

function openingOfLaunchLink(): Opening {
  const path = launchLink.read();
  return path ? {path, state: LINKS.member.getStateFromPath?.(path, LINKS.member.config)} : {};
}

/** Where a member's screens open: at the Journal after onboarding, and otherwise, once, at the link that opened the app. */
export function useOpeningState(area: Area): InitialState | undefined {
  const [seen, setSeen] = useState(() => ({area, opening: openingOfLaunchLink()}));
  // A link that waits for the sign-in is no longer in the address bar, so it is kept for a reload.
  const waitingPath = area === 'member' ? null : seen.opening.path ?? null;
  useEffect(() => launchLink.keep(waitingPath), [area, waitingPath]);
  if (seen.area !== area) {
    const {opening} = seen;
    const afterLeaving = {guest: opening, checking: opening, onboarding: area === 'member' ? {state: JOURNAL} : {}, member: {}};
    setSeen({area, opening: afterLeaving[seen.area]});
  }
  return area === 'member' ? seen.opening.state : undefined;
}
