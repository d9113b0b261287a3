import type {MapStyle} from '@journal/core/members/memberSchemas';
import type {MapStyleElement} from 'react-native-maps';
import {MAP_COLORS} from '../../utils/mapColors';

const {night} = MAP_COLORS;

const paint = (featureType: string, elementType: string, color: string): MapStyleElement => ({featureType, elementType, stylers: [{color}]});

/** Google keeps its last style when given none, so standard is the empty one. */
export const GOOGLE_STYLES: Record<MapStyle, MapStyleElement[]> = {
  standard: [],
  night: [
    paint('all', 'geometry', night.land),
    paint('all', 'labels.text.fill', night.label),
    paint('all', 'labels.text.stroke', night.land),
    paint('administrative', 'geometry.stroke', night.border),
    paint('landscape.man_made', 'geometry.stroke', night.road),
    paint('poi.park', 'geometry', night.green),
    paint('road', 'geometry.fill', night.road),
    paint('road', 'geometry.stroke', night.roadEdge),
    paint('road.highway', 'geometry.fill', night.highway),
    paint('transit.line', 'geometry', night.road),
    paint('water', 'geometry', night.water),
    {featureType: 'all', elementType: 'labels.icon', stylers: [{visibility: 'off'}]},
    {featureType: 'poi.business', elementType: 'all', stylers: [{visibility: 'off'}]},
  ],
};
