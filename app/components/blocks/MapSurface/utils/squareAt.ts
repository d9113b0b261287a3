import type {ScreenPoint} from '@journal/core/geo/mercator';
import type {ViewStyle} from 'react-native';

/** Lays a square over the map, with its content centred on a point. */
export const squareAt = ({x, y}: ScreenPoint, size: number): ViewStyle =>
  ({position: 'absolute', left: x - size / 2, top: y - size / 2, width: size, height: size, alignItems: 'center', justifyContent: 'center'});
