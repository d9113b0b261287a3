import type {FC, PropsWithChildren} from 'react';
import type {AppServices} from '@/utils/createAppServices';
import {ReadyServices} from './components/ReadyServices';
import {StorageGate} from './components/StorageGate';

/** Shows its children once the device's data is open. `services` defaults to the app's one set. */
export const AppServicesProvider: FC<PropsWithChildren<{services?: AppServices}>> = ({services, children}) => (
  <StorageGate>
    <ReadyServices services={services}>{children}</ReadyServices>
  </StorageGate>
);
