import {QueryClientProvider} from '@tanstack/react-query';
import {Provider} from 'jotai';
import {type FC, type PropsWithChildren, startTransition, useEffect, useState} from 'react';
import {AppServicesContext} from '@/hooks/useAppServices';
import type {AppServices} from '@/utils/createAppServices';
import {getAppServices} from '@/utils/getAppServices';
import {StorageNotice} from './StorageNotice';

export const ReadyServices: FC<PropsWithChildren<{services?: AppServices}>> = ({services = getAppServices(), children}) => {
  const [state, setState] = useState<'opening' | 'open' | Error>('opening');
  useEffect(() => {
    services.ready.then(() => {
      services.start();
      // A transition yields to the database's replies, so the history is read while the first screen renders.
      startTransition(() => setState('open'));
    }, (error: Error) => setState(error));
  }, [services]);

  if (state === 'opening') return null;
  if (state !== 'open') {
    const reason = (state.cause instanceof Error ? state.cause : state).message;
    const message = `Nothing has been deleted. Check that there is free space, then open the app again. (${reason})`;
    return <StorageNotice icon="database-alert-outline" title="Couldn't open this device's data" message={message} />;
  }
  return (
    <AppServicesContext value={services}>
      <Provider store={services.store}>
        <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
      </Provider>
    </AppServicesContext>
  );
};
