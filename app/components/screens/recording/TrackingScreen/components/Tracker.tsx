import type {GpsType} from '@journal/core/entries/entryKinds';
import type {LivePath} from '@journal/core/tracking/livePath';
import {useAtomValue} from 'jotai';
import type {FC} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {COLUMN} from '@/components/blocks/Page/Page';
import {PathMap} from '@/components/blocks/PathMap/PathMap';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useAppServices} from '@/hooks/useAppServices';
import {useOwnPosition} from '@/hooks/useOwnPosition';
import {useUnits} from '@/hooks/useUnits';
import {classNames} from '@/utils/classNames';
import type {LocationAccess} from '@/utils/Locator/types/LocationDevice';
import type {LiveSession} from '@/utils/Recorder/types/LiveSession';
import {describeStatus} from '../utils/describeStatus';
import {Readout} from './Readout';
import {SessionControls} from './SessionControls';
import {StartButton} from './StartButton';
import {StatusLine} from './StatusLine';

const NO_PATH: LivePath = [];

type TrackerProps = {type: GpsType; session: LiveSession | null; access: LocationAccess | null};

export const Tracker: FC<TrackerProps> = ({type, session, access}) => {
  const {locator, recordingFeed} = useAppServices();
  const hasFeedFailed = useAtomValue(recordingFeed.hasFailedAtom);
  const ownPosition = useOwnPosition();
  const units = useUnits();
  const insets = useSafeAreaInsets();
  const pathEnd = session?.meter.last ?? null;
  const here = session?.state === 'running' ? pathEnd ?? ownPosition : ownPosition ?? pathEnd;
  return (
    <View className="flex-1 bg-card" style={{paddingBottom: insets.bottom}}>
      <View className="flex-1">
        <PathMap isLive kind={type} segments={session?.path ?? NO_PATH} tags={session?.tags} ownPosition={here} />
      </View>
      <View className={classNames(COLUMN, 'gap-s pt-xs')}>
        <View>
          <StatusLine {...describeStatus({session, access, hasPosition: ownPosition !== null, hasFeedFailed, units})} />
          <Readout session={session} />
        </View>
        {session ? <SessionControls session={session} here={here} /> : <StartButton type={type} />}
        {!locator.device.recordsInBackground && (
          <Typography variant="caption" className="text-center">A browser records only while this tab is in front.</Typography>
        )}
      </View>
    </View>
  );
};
