import type {MapStyle} from '@journal/core/members/memberSchemas';
import {createContext} from 'react';

/** Lets a marker's face match the map that it stands on. */
export const MapStyleContext = createContext<MapStyle>('standard');
