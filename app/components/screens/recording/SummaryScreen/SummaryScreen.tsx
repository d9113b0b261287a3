import {type FC, useEffect} from 'react';
import {useLiveSession} from '@/hooks/useLiveSession';
import {useReturnToJournal} from '@/hooks/useReturnToJournal';
import {SummaryForm} from './components/SummaryForm';

export const SummaryScreen: FC = () => {
  const returnToJournal = useReturnToJournal();
  const session = useLiveSession();
  const type = session && session.type !== 'gym' ? session.type : null;

  // Saving and discarding both end the session, and a web link may arrive without one.
  useEffect(() => {
    if (!type) returnToJournal();
  }, [returnToJournal, type]);

  return session && type && <SummaryForm session={session} type={type} />;
};
