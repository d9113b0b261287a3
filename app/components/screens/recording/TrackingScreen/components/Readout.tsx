import {formatDistance} from '@journal/core/format/formatDistance';
import {formatDuration} from '@journal/core/format/formatDuration';
import type {FC} from 'react';
import {View} from 'react-native';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useElapsedSec} from '@/hooks/useElapsedSec';
import {useUnits} from '@/hooks/useUnits';
import type {LiveSession} from '@/utils/Recorder/types/LiveSession';

// Already larger than any text setting asks for; growing further would push the controls off a small phone.
const LargeFigure: FC<{label: string; value: string}> = ({label, value}) => (
  <View accessible className="flex-row items-baseline justify-between gap-m">
    <Typography className="shrink text-muted">{label}</Typography>
    <Typography variant="figure" allowFontScaling={false} className="text-[60px]">{value}</Typography>
  </View>
);

export const Readout: FC<{session: LiveSession | null}> = ({session}) => (
  <View>
    <LargeFigure label="Time" value={formatDuration(useElapsedSec(session))} />
    <LargeFigure label="Distance" value={formatDistance(session?.distanceM ?? 0, useUnits())} />
  </View>
);
