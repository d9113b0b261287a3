import {type FC, type PropsWithChildren, useEffect, useState} from 'react';
import {FilledButton} from '@/components/blocks/FilledButton/FilledButton';
import {claimStorage, claimStorageAtLaunch} from '../utils/claimStorage';
import {StorageNotice} from './StorageNotice';

const ELSEWHERE = 'The journal works in one tab at a time. Your entries and any recording come with it.';
const INSECURE = 'Browsers let this app keep your recordings only over HTTPS or on localhost. Open it at such an address.';

/** A browser lets one tab at a time open the database, and only on a secure page. */
export const StorageGate: FC<PropsWithChildren> = ({children}) => {
  const [state, setState] = useState<'asking' | 'elsewhere' | 'moving' | 'here'>('asking');
  useEffect(() => {
    if (window.isSecureContext) void claimStorageAtLaunch().then((isHeld) => setState(isHeld ? 'here' : 'elsewhere'));
  }, []);

  const moveHere = async (): Promise<void> => {
    setState('moving');
    await claimStorage({steal: true});
    setState('here');
  };

  if (!window.isSecureContext) return <StorageNotice icon="lock-alert-outline" title="This page needs a secure address" message={INSECURE} />;
  if (state === 'asking') return null;
  if (state === 'here') return children;
  return (
    <StorageNotice icon="tab" title="Already open in another tab" message={ELSEWHERE}>
      <FilledButton label="Use here" isBusy={state === 'moving'} onPress={moveHere} />
    </StorageNotice>
  );
};
