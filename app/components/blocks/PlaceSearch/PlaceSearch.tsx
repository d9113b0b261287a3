import {LIMITS} from '@journal/core/limits';
import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {TextBox} from '@/components/blocks/TextBox/TextBox';
import {PlaceResults, type PlaceResultsProps} from './components/PlaceResults';

type PlaceSearchProps = PropsWithChildren<PlaceResultsProps & {label: string; onType: (typed: string) => void}>;

/** A search box with its results. The children stand in their place while nothing is typed. */
export const PlaceSearch: FC<PlaceSearchProps> = ({label, onType, children, ...results}) => (
  <Card className="gap-xs pb-xs">
    <View className="justify-center">
      <TextBox
        label={label}
        placeholder={label}
        value={results.typed}
        onChangeText={onType}
        maxLength={LIMITS.placeNameLength}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        className="pr-touch"
      />
      {results.typed !== '' && (
        <IconButton icon="close" label="Clear the search" tone="muted" onPress={() => onType('')} className="absolute right-0" />
      )}
    </View>
    {results.typed.trim() ? <PlaceResults {...results} /> : children}
  </Card>
);
