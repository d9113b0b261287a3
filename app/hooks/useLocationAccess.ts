import {useAtomValue} from 'jotai';
import {useEffect} from 'react';
import type {LocationAccess} from '@/utils/Locator/types/LocationDevice';
import {useAppServices} from './useAppServices';

/** Asks for location on mount, if the system still will. */
export function useLocationAccess(): LocationAccess | null {
  const {locator} = useAppServices();
  useEffect(() => void locator.requestAccess(), [locator]);
  return useAtomValue(locator.accessAtom);
}
