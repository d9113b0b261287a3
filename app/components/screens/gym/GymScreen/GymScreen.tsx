import {type FC, useEffect, useState} from 'react';
import {Notice} from '@/components/blocks/Notice/Notice';
import {Page} from '@/components/blocks/Page/Page';
import {useAppServices} from '@/hooks/useAppServices';
import {useLiveSession} from '@/hooks/useLiveSession';
import {RunningGym} from './components/RunningGym';

/** Opening it starts a session, unless one is running. */
export const GymScreen: FC = () => {
  const {recorder} = useAppServices();
  const session = useLiveSession();
  const [refusal, setRefusal] = useState<string>();
  useEffect(() => {
    recorder.start('gym').catch((error: Error) => setRefusal(error.message));
  }, [recorder]);

  if (session?.type === 'gym') return <RunningGym session={session} />;
  return <Page>{refusal !== undefined && <Notice icon="dumbbell" title="Couldn't start a gym session" message={refusal} />}</Page>;
};
