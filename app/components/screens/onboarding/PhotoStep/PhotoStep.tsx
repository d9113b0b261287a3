import type {FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {PortraitPicker} from '@/components/blocks/PortraitPicker/PortraitPicker';
import {StepPage} from '@/components/screens/onboarding/StepPage/StepPage';
import {useStep} from '@/components/screens/onboarding/StepPage/useStep';

export const PhotoStep: FC = () => (
  <StepPage step={useStep('PhotoStep')} title="Add a photo" message="It helps friends to find you.">
    <Card className="pb-xs"><PortraitPicker /></Card>
  </StepPage>
);
