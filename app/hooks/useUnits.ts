import type {Units} from '@journal/core/members/memberSchemas';
import {useLocales} from 'expo-localization';
import {useAccount} from './useAccount';

const MILE_REGIONS = ['US', 'GB', 'LR', 'MM'];

/** The member's choice, or else the device's. Browsers report no measurement system, only a region. */
export function useUnits(): Units {
  const [{measurementSystem, regionCode}] = useLocales();
  const usesMiles = measurementSystem ? measurementSystem !== 'metric' : MILE_REGIONS.includes(regionCode ?? '');
  return useAccount().units ?? (usesMiles ? 'mi' : 'km');
}
