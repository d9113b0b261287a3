import type {Position} from '@journal/core/geo/position';
import {useNavigation} from '@react-navigation/native';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {useAccount} from '@/hooks/useAccount';
import {useAppServices} from '@/hooks/useAppServices';
import {useHistory} from '@/hooks/useHistory';
import {classNames} from '@/utils/classNames';
import {NOT_LOCATED} from '@/utils/Locator/Locator';
import {FLOATING} from '../../utils/floating';
import {GymPill} from '../GymPill/GymPill';
import {LoadFailure} from '../LoadFailure/LoadFailure';
import {MapAlert} from '../MapAlert/MapAlert';

type MapControlsProps = {onFitAll: () => void; onLocated: (position: Position) => void};

/** Under the header: what needs attention on the left, the buttons on the right. */
export const MapControls: FC<MapControlsProps> = ({onFitAll, onLocated}) => {
  const {membership, locator} = useAppServices();
  const navigation = useNavigation();
  const {status} = useHistory();
  const isNight = useAccount().mapStyle === 'night';
  const [isPositionUnknown, setIsPositionUnknown] = useState(false);

  const locate = async (): Promise<void> => {
    const position = await locator.currentPosition();
    setIsPositionUnknown(!position);
    if (position) onLocated(position);
  };

  return (
    <View pointerEvents="box-none" className="flex-row items-start gap-s">
      <View pointerEvents="box-none" className="flex-1 items-start gap-s">
        {status === 'failed' && <LoadFailure />}
        {isPositionUnknown && (
          <MapAlert icon="crosshairs-off" message={NOT_LOCATED} action="OK" onPress={() => setIsPositionUnknown(false)} />
        )}
        <GymPill />
      </View>
      <View className={classNames(FLOATING, 'rounded-card')}>
        <IconButton
          icon={isNight ? 'white-balance-sunny' : 'weather-night'}
          label={isNight ? 'Switch to the standard map' : 'Switch to the night map'}
          onPress={() => membership.edit({mapStyle: isNight ? 'standard' : 'night'})}
        />
        <IconButton icon="fit-to-screen-outline" label="Fit all" onPress={onFitAll} className="border-t border-line" />
        <IconButton icon="crosshairs-gps" label="Go to my position" onPress={locate} className="border-t border-line" />
        <IconButton icon="star-outline" label="Favourites" onPress={() => navigation.navigate('Favourites')} className="border-t border-line" />
      </View>
    </View>
  );
};
