import type {FC, PropsWithChildren} from 'react';

/** On a phone the storage is always the app's alone. */
export const StorageGate: FC<PropsWithChildren> = ({children}) => children;
