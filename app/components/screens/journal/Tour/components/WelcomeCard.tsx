import {MASCOT} from '@journal/core/people/mascot';
import {useNavigation} from '@react-navigation/native';
import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Icon} from '@/components/blocks/Icon/Icon';
import {MenuRow} from '@/components/blocks/MenuRow/MenuRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Typography} from '@/components/blocks/Typography/Typography';
import {MascotFace} from './MascotFace';

export const WelcomeCard: FC<PropsWithChildren> = ({children}) => {
  const navigation = useNavigation();
  return (
    <Card>
      <View className="flex-row items-center gap-m">
        <MascotFace size={64} />
        <View className="flex-1">
          <Typography role="heading" variant="heading">Welcome! I’m {MASCOT.name}.</Typography>
          <Typography className="text-muted">Here are three good ways to begin.</Typography>
        </View>
      </View>
      <RowGroup isBare>
        <MenuRow
          label={`View ${MASCOT.name}’s profile`}
          leading={<Icon name="paw" tone="link" />}
          onPress={() => navigation.navigate('Profile', {id: MASCOT.id})}
        />
        <MenuRow label="Record a walk" leading={<Icon name="walk" tone="link" />} onPress={() => navigation.navigate('Tracking', {type: 'walk'})} />
        <MenuRow label="Save a favourite spot" leading={<Icon name="star" tone="link" />} onPress={() => navigation.navigate('Favourites')} />
      </RowGroup>
      {children}
    </Card>
  );
};
