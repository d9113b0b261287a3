import {isTooShort} from '@journal/core/tracking/session';
import {type FC, useState} from 'react';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {FilledButton} from '@/components/blocks/FilledButton/FilledButton';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useAction} from '@/hooks/useAction';
import {useAppServices} from '@/hooks/useAppServices';
import {useReturnToJournal} from '@/hooks/useReturnToJournal';
import type {LiveSession} from '@/utils/Recorder/types/LiveSession';

export const FinishButton: FC<{session: LiveSession}> = ({session}) => {
  const {recorder} = useAppServices();
  const returnToJournal = useReturnToJournal();
  const [isAsking, setIsAsking] = useState(false);
  const end = useAction(async (how: 'save' | 'discard') => {
    setIsAsking(false);
    await recorder[how]();
    returnToJournal();
  });

  return (
    <>
      <ErrorText message={end.failure} />
      <TextButton icon="flag-checkered" label="Finish" onPress={() => isTooShort(session, Date.now()) ? setIsAsking(true) : end.run('save')} />
      {isAsking && (
        <Sheet title="Discard this session?" onClose={() => setIsAsking(false)}>
          <Typography className="pb-xs">{session.sets.length ? 'It lasted less than a minute.' : 'It has no sets.'}</Typography>
          <FilledButton label="Save anyway" onPress={() => end.run('save')} />
          <TextButton label="Discard" onPress={() => end.run('discard')} />
        </Sheet>
      )}
    </>
  );
};
