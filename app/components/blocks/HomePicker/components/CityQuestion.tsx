import type {City} from '@journal/core/places/placeSchemas';
import type {FC} from 'react';
import {View} from 'react-native';
import {TextButton} from '@/components/blocks/TextButton/TextButton';
import {Typography} from '@/components/blocks/Typography/Typography';

export const CityQuestion: FC<{city: City; onYes: () => void; onNo: () => void}> = ({city, onYes, onNo}) => (
  <View aria-live="polite" className="flex-row items-center gap-s">
    <View className="flex-1">
      <Typography className="font-semibold">Is {city.name} your city?</Typography>
      <Typography variant="caption">{city.address}</Typography>
    </View>
    <TextButton label="No" spokenLabel="No, choose another city" onPress={onNo} />
    <TextButton label="Yes" spokenLabel={`Yes, ${city.name} is my city`} onPress={onYes} />
  </View>
);
