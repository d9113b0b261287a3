import {ENTRY_KINDS} from '@journal/core/entries/entryKinds';
import {formatDistance} from '@journal/core/format/formatDistance';
import type {Position} from '@journal/core/geo/position';
import {isTooShort, SHORT_M, SHORT_SEC} from '@journal/core/tracking/session';
import {useNavigation} from '@react-navigation/native';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {FilledButton} from '@/components/blocks/FilledButton/FilledButton';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {useAction} from '@/hooks/useAction';
import {useAppServices} from '@/hooks/useAppServices';
import {useUnits} from '@/hooks/useUnits';
import {askToConfirm} from '@/utils/askToConfirm/askToConfirm';
import type {LiveSession} from '@/utils/Recorder/types/LiveSession';
import {DropTagSheet} from './DropTagSheet';

const SIDE = 'min-h-60 flex-1 flex-col gap-0';

export const SessionControls: FC<{session: LiveSession; here: Position | null}> = ({session, here}) => {
  const {recorder} = useAppServices();
  const navigation = useNavigation();
  const units = useUnits();
  // The tag belongs where the button was pressed, however far the member walks while typing.
  const [tagPlace, setTagPlace] = useState<Position | null>(null);
  const isRunning = session.state === 'running';

  const toggle = useAction(isRunning ? recorder.pause : recorder.resume);
  const finish = useAction(async () => {
    await recorder.pause();
    // Fixes may have been stored since this was drawn.
    const isShort = isTooShort(recorder.session ?? session, Date.now());
    const title = `Discard this ${ENTRY_KINDS[session.type].noun}?`;
    const message = `It is under ${SHORT_SEC} seconds or ${formatDistance(SHORT_M, units)}.`;
    if (isShort && await askToConfirm({title, message, confirmLabel: 'Discard', cancelLabel: 'Keep'})) {
      await recorder.discard();
      navigation.goBack();
    } else {
      navigation.navigate('Summary');
    }
  });

  return (
    <>
      <ErrorText message={toggle.failure ?? finish.failure} />
      <View className="flex-row gap-s">
        <TextButton label="Tag" spokenLabel="Drop a tag" icon="tag-outline" disabled={!here} onPress={() => setTagPlace(here)} className={SIDE} />
        <FilledButton label={isRunning ? 'Pause' : 'Resume'} icon={isRunning ? 'pause' : 'play'} onPress={toggle.run} className="min-h-60 flex-2" />
        <TextButton label="Finish" icon="flag-checkered" onPress={finish.run} className={SIDE} />
      </View>
      {tagPlace && <DropTagSheet place={tagPlace} onClose={() => setTagPlace(null)} />}
    </>
  );
};
