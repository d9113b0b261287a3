import {cutAtDateLine} from '@journal/core/lines/dateLine';
import {type FC, memo, useMemo} from 'react';
import {PixelRatio, Platform} from 'react-native';
import {Polyline} from 'react-native-maps';
import {useFeed} from '@/hooks/useFeed';
import type {MapEngineProps} from '../../types/MapEngineProps';
import {DASH} from '../../utils/lookOfLine';
import {type PlacedStroke, strokesOf} from '../../utils/strokesOf';
import {toLatLng} from './regions';

/** Each is a native object, and the maps slow down past a few hundred. */
const MAX_POLYLINES = 500;

const PhoneStroke: FC<Omit<PlacedStroke, 'key'>> = ({points, color, width, isDashed, order}) => {
  const parts = useMemo(() => cutAtDateLine([points]).map((part) => part.map(toLatLng)), [points]);
  // Google measures dashes in physical pixels, and draws them as dots if the cap is round.
  const dashUnit = width * (Platform.OS === 'android' ? PixelRatio.get() : 1);
  return parts.map((coordinates, index) => (
    <Polyline
      key={index}
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineCap={isDashed ? 'butt' : 'round'}
      lineDashPattern={isDashed ? DASH.map((length) => length * dashUnit) : undefined}
      zIndex={order}
    />
  ));
};

const SteadyStroke = memo(PhoneStroke);

export const PhoneLines: FC<Pick<MapEngineProps, 'lines' | 'mapStyle'>> = ({lines: feed, mapStyle}) => {
  const lines = useFeed(feed);
  return useMemo(
    () => strokesOf(lines, mapStyle, MAX_POLYLINES).map(({key, ...stroke}) => <SteadyStroke key={key} {...stroke} />),
    [lines, mapStyle],
  );
};
