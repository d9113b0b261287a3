import type {LoggedSummary} from '@journal/core/entries/entrySchemas';
import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {View} from 'react-native';
import {EntryHeading} from '@/components/blocks/EntryHeading/EntryHeading';
import {LoggedDetails} from '@/components/blocks/LoggedDetails/LoggedDetails';
import {Tappable} from '@/components/blocks/Tappable/Tappable';
import {Typography} from '@/components/blocks/Typography/Typography';

export const LoggedPreview: FC<{entry: LoggedSummary}> = ({entry}) => {
  const navigation = useNavigation();
  // The other kinds expand on a tap, and one button cannot hold another.
  const isPhoto = entry.type === 'photo';
  return (
    <View>
      <Tappable onPress={() => navigation.navigate('Entry', {id: entry.id})} className="gap-s">
        <EntryHeading entry={entry} />
        {entry.note !== '' && <Typography numberOfLines={3}>{entry.note}</Typography>}
        {isPhoto && <LoggedDetails entry={entry} />}
      </Tappable>
      {!isPhoto && <LoggedDetails entry={entry} />}
    </View>
  );
};
