import type {Units} from '@journal/core/members/memberSchemas';
import type {IconName} from '@/components/blocks/Icon/Icon';
import type {LocationAccess} from '@/utils/Locator/types/LocationDevice';
import type {LiveSession} from '@/utils/Recorder/types/LiveSession';

export type Status = {icon: IconName; text: string; isTrouble?: boolean; needsSettings?: boolean};

type Situation = {session: LiveSession | null; access: LocationAccess | null; hasPosition: boolean; hasFeedFailed: boolean; units: Units};

const TOP_SPEED = {km: '60 km/h', mi: '37 mph'};

const signalsIn = (units: Units): Record<LiveSession['signal'], Status> => ({
  good: {icon: 'crosshairs-gps', text: 'Recording'},
  waiting: {icon: 'crosshairs-question', text: 'Waiting for GPS', isTrouble: true},
  weak: {icon: 'crosshairs-question', text: 'Weak GPS signal', isTrouble: true},
  tooFast: {icon: 'speedometer', text: `Not recording above ${TOP_SPEED[units]}`, isTrouble: true},
  unstored: {icon: 'alert-outline', text: 'Can’t store your route. Free some space.', isTrouble: true},
});

const fixInSettings = (text: string): Status => ({icon: 'crosshairs-off', text, isTrouble: true, needsSettings: true});

/** The one thing that matters most, so that it is always plain when nothing is being recorded. */
export function describeStatus({session, access, hasPosition, hasFeedFailed, units}: Situation): Status {
  const signals = signalsIn(units);
  if (session?.wasInterrupted) return {icon: 'pause', text: 'Paused when the app was closed', isTrouble: true};
  if (session && session.state !== 'running') return {icon: 'pause', text: 'Paused'};
  if (access === 'denied' || access === 'off') return fixInSettings('Location is off');
  if (access === 'approximate') return fixInSettings('Turn on precise location');
  if (!session) return hasPosition ? {icon: 'crosshairs-gps', text: 'Ready'} : signals.waiting;
  return hasFeedFailed ? {icon: 'crosshairs-off', text: 'GPS didn’t start. Pause and resume.', isTrouble: true} : signals[session.signal];
}
