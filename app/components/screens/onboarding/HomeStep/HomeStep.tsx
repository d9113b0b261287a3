import type {FC} from 'react';
import {HomePicker} from '@/components/blocks/HomePicker/HomePicker';
import {StepPage} from '@/components/screens/onboarding/StepPage/StepPage';
import {useStep} from '@/components/screens/onboarding/StepPage/useStep';

export const HomeStep: FC = () => (
  <StepPage step={useStep('HomeStep')} title="Where is home?" message="See how many members joined from your city.">
    <HomePicker />
  </StepPage>
);
