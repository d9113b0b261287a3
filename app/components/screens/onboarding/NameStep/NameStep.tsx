import {givenNameOf} from '@journal/core/members/newcomer';
import {useIsFocused} from '@react-navigation/native';
import {type FC, useState} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {NameField} from '@/components/blocks/NameField/NameField';
import {StepPage} from '@/components/screens/onboarding/StepPage/StepPage';
import {useStep} from '@/components/screens/onboarding/StepPage/useStep';
import {useAccount} from '@/hooks/useAccount';
import {useAppServices} from '@/hooks/useAppServices';
import {useUnloadWarning} from '@/hooks/useUnloadWarning';

export const NameStep: FC = () => {
  const {membership} = useAppServices();
  const savedName = givenNameOf(useAccount());
  const [displayName, setDisplayName] = useState(savedName);
  useUnloadWarning(useIsFocused() && displayName.trim() !== savedName);
  const step = useStep('NameStep', () => membership.edit({displayName}));
  return (
    <StepPage step={step} title="What should we call you?" message="Other members see this name beside your public entries.">
      <Card className="py-xs">
        <NameField value={displayName} error={step.next.fieldErrors.displayName} onChange={setDisplayName} onSubmit={step.next.run} />
      </Card>
    </StepPage>
  );
};
