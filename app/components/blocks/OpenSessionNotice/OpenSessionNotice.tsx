import {ENTRY_KINDS} from '@journal/core/entries/entryKinds';
import type {SessionType} from '@journal/core/tracking/session';
import {StackActions, useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {FilledButton} from '@/components/blocks/FilledButton/FilledButton';
import {Notice} from '@/components/blocks/Notice/Notice';
import {Page} from '@/components/blocks/Page/Page';

/** Stands in for a screen that would start a second session, and leads to the open one. */
export const OpenSessionNotice: FC<{type: SessionType}> = ({type}) => {
  const navigation = useNavigation();
  const {icon, noun} = ENTRY_KINDS[type];
  const returnToIt = (): void => navigation.dispatch(type === 'gym' ? StackActions.replace('Gym') : StackActions.replace('Tracking', {type}));
  return (
    <Page className="justify-center">
      <Notice icon={icon} title={`Finish your ${noun} first`} message="Only one activity can run at a time.">
        <FilledButton label={`Return to your ${noun}`} onPress={returnToIt} />
      </Notice>
    </Page>
  );
};
