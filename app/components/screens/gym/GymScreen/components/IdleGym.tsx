import type {FC} from 'react';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {FilledButton} from '@/components/blocks/FilledButton/FilledButton';
import {Notice} from '@/components/blocks/Notice/Notice';
import {Page} from '@/components/blocks/Page/Page';
import {useAction} from '@/hooks/useAction';
import {useAppServices} from '@/hooks/useAppServices';

export const IdleGym: FC = () => {
  const {recorder} = useAppServices();
  const start = useAction(() => recorder.start('gym'));
  return (
    <Page className="justify-center">
      <Notice icon="dumbbell" title="No session is running" message="Finished sessions are in your journal.">
        <ErrorText message={start.failure} />
        <FilledButton label="Start gym session" icon="play" isBusy={start.isBusy} onPress={start.run} />
      </Notice>
    </Page>
  );
};
