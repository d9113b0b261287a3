import Constants from 'expo-constants';
import type {FC} from 'react';
import {Platform} from 'react-native';
import type {MapEngineProps} from '../../types/MapEngineProps';
import {PhoneMap} from '../PhoneMap/PhoneMap';
import {SketchMap} from '../SketchMap/SketchMap';

/** Google's map crashes the app if it is mounted without a key. */
export const MapEngine: FC<MapEngineProps> = (props) =>
  Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasGoogleMapsKey
    ? <SketchMap {...props} reason="No streets: this build has no Google Maps key" />
    : <PhoneMap {...props} />;
