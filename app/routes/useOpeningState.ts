import type {InitialState} from '@react-navigation/native';
import {useState} from 'react';
import type {Area} from '@/utils/Doorway/Doorway';
import {LAUNCH_PATH} from './launchPath';
import {LINKS} from './links';

/** Where a member's screens open: at the Journal after onboarding, and otherwise, once, at the link that opened the app. */
export function useOpeningState(area: Area): InitialState | undefined {
  const [seen, setSeen] = useState({area, path: LAUNCH_PATH});
  if (seen.area !== area) {
    const waiting = seen.area === 'member' || seen.area === 'onboarding' ? null : seen.path;
    setSeen({area, path: seen.area === 'onboarding' && area === 'member' ? '/journal' : waiting});
  }
  return area === 'member' && seen.path ? LINKS.member.getStateFromPath?.(seen.path, LINKS.member.config) : undefined;
}
