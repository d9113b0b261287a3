import {ENTRY_KINDS, type GpsType} from '@journal/core/entries/entryKinds';
import type {FC} from 'react';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {FilledButton} from '@/components/blocks/FilledButton/FilledButton';
import {useAction} from '@/hooks/useAction';
import {useAppServices} from '@/hooks/useAppServices';
import {isAllowed} from '@/utils/Locator/Locator';

export const StartButton: FC<{type: GpsType}> = ({type}) => {
  const {locator, recorder} = useAppServices();
  const start = useAction(async () => {
    if (!isAllowed(await locator.requestAccess())) return;
    // Whatever the answer, the recording starts.
    await locator.device.askBackgroundAccess().catch(() => undefined);
    await recorder.start(type);
  });
  return (
    <>
      <ErrorText message={start.failure} />
      <FilledButton label={`Start ${ENTRY_KINDS[type].noun}`} icon="play" isBusy={start.isBusy} onPress={start.run} className="min-h-60" />
    </>
  );
};
