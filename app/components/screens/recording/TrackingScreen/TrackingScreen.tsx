import {ENTRY_KINDS, isGpsType} from '@journal/core/entries/entryKinds';
import {type FC, useLayoutEffect} from 'react';
import {OpenSessionNotice} from '@/components/blocks/OpenSessionNotice/OpenSessionNotice';
import {useLiveSession} from '@/hooks/useLiveSession';
import {useLocationAccess} from '@/hooks/useLocationAccess';
import type {ScreenProps} from '@/types/navigation';
import {AccessPrompt} from './components/AccessPrompt';
import {Tracker} from './components/Tracker';

export const TrackingScreen: FC<ScreenProps<'Tracking'>> = ({navigation, route}) => {
  // A web link can name anything.
  const type = isGpsType(route.params.type) ? route.params.type : 'walk';
  const session = useLiveSession();
  const access = useLocationAccess();
  useLayoutEffect(() => navigation.setOptions({title: ENTRY_KINDS[type].label}), [navigation, type]);

  if (session && session.type !== type) return <OpenSessionNotice type={session.type} />;
  // An open session stays on screen, so that what it has can still be saved.
  if (!session && (access === 'denied' || access === 'off')) return <AccessPrompt access={access} />;
  return <Tracker type={type} session={session} access={access} />;
};
