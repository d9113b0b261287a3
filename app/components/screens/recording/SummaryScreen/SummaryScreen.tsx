import {type FC, useEffect} from 'react';
import {useLiveSession} from '@/hooks/useLiveSession';
import type {ScreenProps} from '@/types/navigation';
import {SummaryForm} from './components/SummaryForm';

export const SummaryScreen: FC<ScreenProps<'Summary'>> = ({navigation}) => {
  const session = useLiveSession();
  const type = session && session.type !== 'gym' ? session.type : null;

  // Saving and discarding both end the session, and a web link may arrive without one.
  useEffect(() => {
    if (!type) navigation.popTo('Tabs', {screen: 'Journal'});
  }, [navigation, type]);

  return session && type && <SummaryForm session={session} type={type} />;
};
