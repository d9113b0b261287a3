import {givenNameOf} from '@journal/core/members/newcomer';
import type {FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {FilledButton} from '@/components/blocks/FilledButton/FilledButton';
import {NameField} from '@/components/blocks/NameField/NameField';
import {Page} from '@/components/blocks/Page/Page';
import {PortraitPicker} from '@/components/blocks/PortraitPicker/PortraitPicker';
import {useAccount} from '@/hooks/useAccount';
import {useAction} from '@/hooks/useAction';
import {useAppServices} from '@/hooks/useAppServices';
import {useDraft} from '@/hooks/useDraft';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import type {ScreenProps} from '@/types/navigation';

export const NameAndPhotoScreen: FC<ScreenProps<'NameAndPhoto'>> = ({navigation}) => {
  const {membership} = useAppServices();
  const {values, change, isChanged} = useDraft({displayName: givenNameOf(useAccount())});
  const allowLeaving = useLeaveGuard(isChanged);
  const save = useAction(async () => {
    if (isChanged) await membership.edit(values);
    allowLeaving();
    navigation.popTo('Settings');
  });
  return (
    <Page>
      <Card className="gap-0 pb-xs">
        <PortraitPicker />
        <NameField
          value={values.displayName}
          error={save.fieldErrors.displayName}
          onChange={(displayName) => change({displayName})}
          onSubmit={save.run}
        />
      </Card>
      <ErrorText message={save.failure} />
      <FilledButton label="Save" isBusy={save.isBusy} onPress={save.run} />
    </Page>
  );
};
