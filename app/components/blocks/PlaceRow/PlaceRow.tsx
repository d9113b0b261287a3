import {formatDistance} from '@journal/core/format/formatDistance';
import type {Place} from '@journal/core/places/placeSchemas';
import type {FC} from 'react';
import {Icon} from '@/components/blocks/Icon/Icon';
import {MenuRow} from '@/components/blocks/MenuRow/MenuRow';
import {useUnits} from '@/hooks/useUnits';

type PlaceRowProps = {place: Place & {distanceM: number | null}; isFavourite?: boolean; onPress: () => void};

export const PlaceRow: FC<PlaceRowProps> = ({place: {name, address, distanceM}, isFavourite, onPress}) => {
  const units = useUnits();
  return (
    <MenuRow
      label={name}
      detail={address}
      value={distanceM === null ? undefined : formatDistance(distanceM, units)}
      leading={isFavourite ? <Icon name="star" tone="link" /> : <Icon name="map-marker-outline" tone="muted" />}
      onPress={onPress}
    />
  );
};
