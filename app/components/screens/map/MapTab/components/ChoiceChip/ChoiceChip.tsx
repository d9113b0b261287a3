import {ENTRY_KINDS} from '@journal/core/entries/entryKinds';
import {formatDay} from '@journal/core/format/formatInstant';
import type {Listing} from '@journal/core/mapView/listingOf';
import type {FC} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Tappable} from '@/components/blocks/Tappable/Tappable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {classNames} from '@/utils/classNames';
import {FLOATING} from '../../utils/floating';
import type {SelectionActions} from '../../utils/useSelection';

/** Opens what is chosen: the list, or the entry if there is only one. */
export const ChoiceChip: FC<{listing: Listing; actions: SelectionActions}> = ({listing: {title, outings, savedRoutes}, actions}) => {
  const only = outings.length === 1 && savedRoutes.length === 0 ? outings[0] : undefined;
  const label = only ? formatDay(only.startedAt) : title;
  return (
    <View className={classNames(FLOATING, 'max-w-full flex-row rounded-full')}>
      <Tappable
        aria-label={only ? `${ENTRY_KINDS[only.type].label}, ${label}` : label}
        onPress={() => only ? actions.open(only) : actions.listChosen()}
        className="shrink flex-row items-center gap-xs pl-m"
      >
        <Icon name={only ? ENTRY_KINDS[only.type].icon : 'format-list-bulleted'} size={20} tone="link" />
        <Typography className="shrink font-semibold text-link">{label}</Typography>
      </Tappable>
      <IconButton icon="close" label="Clear the selection" tone="muted" onPress={actions.clear} />
    </View>
  );
};
