import {useState} from 'react';
import {useAccount} from '@/hooks/useAccount';
import {useAction} from '@/hooks/useAction';
import {useAppServices} from '@/hooks/useAppServices';

type Stop = 'welcome' | 'calendar' | 'counts';

export type TourState = {
  /** Null when there is no tour. */
  stop: Stop | null;
  goTo: (stop: Stop) => void;
  end: () => void;
  failure: string | null;
};

export function useTour(): TourState {
  const {membership} = useAppServices();
  const {onboardingDone, tourDone} = useAccount();
  const [stop, goTo] = useState<Stop>('welcome');
  const {run: end, failure} = useAction(() => membership.edit({tourDone: true}));
  return {stop: onboardingDone && !tourDone ? stop : null, goTo, end, failure};
}
