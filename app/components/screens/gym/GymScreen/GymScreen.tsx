import type {FC} from 'react';
import {OpenSessionNotice} from '@/components/blocks/OpenSessionNotice/OpenSessionNotice';
import {useLiveSession} from '@/hooks/useLiveSession';
import {IdleGym} from './components/IdleGym';
import {RunningGym} from './components/RunningGym';

/** Opening it starts nothing, since a link or the browser's Forward can open it too. */
export const GymScreen: FC = () => {
  const session = useLiveSession();
  if (!session) return <IdleGym />;
  return session.type === 'gym' ? <RunningGym session={session} /> : <OpenSessionNotice type={session.type} />;
};
