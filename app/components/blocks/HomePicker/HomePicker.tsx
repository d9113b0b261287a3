import type {Position} from '@journal/core/geo/position';
import type {City} from '@journal/core/places/placeSchemas';
import {type FC, useState} from 'react';
import {Keyboard, View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {ErrorText} from '@/components/blocks/ErrorText/ErrorText';
import {PlaceSearch} from '@/components/blocks/PlaceSearch/PlaceSearch';
import {useAccount} from '@/hooks/useAccount';
import {useAction} from '@/hooks/useAction';
import {useAppServices} from '@/hooks/useAppServices';
import {suggestCity} from '@/openapi-client/sdk.gen';
import {CityQuestion} from './components/CityQuestion';
import {HomePreview} from './components/HomePreview';
import {RankLine} from './components/RankLine';

type Choice = {city: City; position: Position};

/** Sets the member's home as soon as they choose one. It belongs in a `Page`. */
export const HomePicker: FC = () => {
  const {membership} = useAppServices();
  const {home} = useAccount();
  const [typed, setTyped] = useState('');
  const [suggestion, setSuggestion] = useState<Choice>();

  const suggest = async (position: Position): Promise<void> => {
    const {data: city} = await suggestCity({query: position, throwOnError: true});
    setSuggestion({city, position});
  };
  const saving = useAction(async ({city, position: {lat, lng}}: Choice) => {
    Keyboard.dismiss();
    await membership.edit({home: {lat, lng, cityId: city.id}});
    setTyped('');
    setSuggestion(undefined);
  });

  return (
    <View className="gap-m">
      <PlaceSearch
        label="Search for your city"
        typed={typed}
        onType={setTyped}
        locateLabel="Use my position"
        onLocated={suggest}
        onCityPress={(city) => saving.run({city, position: city})}
      />
      <ErrorText message={saving.failure} />
      <Card>
        <HomePreview position={suggestion?.position ?? home} />
        {suggestion
          ? <CityQuestion city={suggestion.city} onYes={() => saving.run(suggestion)} onNo={() => setSuggestion(undefined)} />
          : <RankLine cityId={home?.cityId} />}
      </Card>
    </View>
  );
};
