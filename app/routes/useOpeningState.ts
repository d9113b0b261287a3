import type {InitialState} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {Area} from '@/utils/Doorway/Doorway';
import {launchLink} from './launchLink';
import {LINKS} from './links';

const JOURNAL: InitialState = {routes: [{name: 'Tabs', state: {routes: [{name: 'Journal'}]}}]};

function stateOfLaunchLink(): InitialState | undefined {
  const path = launchLink.read();
  return path ? LINKS.member.getStateFromPath?.(path, LINKS.member.config) : undefined;
}

/** Where a member's screens open: at the Journal after onboarding, and otherwise, once, at the link that opened the app. */
export function useOpeningState(area: Area): InitialState | undefined {
  const [seen, setSeen] = useState(() => ({area, state: stateOfLaunchLink()}));
  useEffect(() => launchLink.keep(null), [area]);
  if (seen.area !== area) {
    const {state} = seen;
    const afterLeaving = {guest: state, checking: state, onboarding: area === 'member' ? JOURNAL : undefined, member: undefined};
    setSeen({area, state: afterLeaving[seen.area]});
  }
  return area === 'member' ? seen.state : undefined;
}
