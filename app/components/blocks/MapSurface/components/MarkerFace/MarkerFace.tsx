import type {FC} from 'react';
import {ClusterPin} from '@/components/blocks/ClusterPin/ClusterPin';
import {IconPin} from '@/components/blocks/IconPin/IconPin';
import type {MapMarker} from '../../types/MapMarker';

export const MarkerFace: FC<Pick<MapMarker, 'face'>> = ({face}) => 'icon' in face ? <IconPin {...face} /> : <ClusterPin {...face} />;
