import type {FC} from 'react';
import {View} from 'react-native';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {TextBox} from '@/components/blocks/TextBox/TextBox';

type SearchBoxProps = {label: string; typed: string; onType: (typed: string) => void; maxLength: number};

export const SearchBox: FC<SearchBoxProps> = ({label, typed, onType, maxLength}) => (
  <View className="justify-center">
    <TextBox
      label={label}
      placeholder={label}
      value={typed}
      onChangeText={onType}
      maxLength={maxLength}
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      className="pr-touch"
    />
    {typed !== '' && <IconButton icon="close" label="Clear the search" tone="muted" onPress={() => onType('')} className="absolute right-0" />}
  </View>
);
