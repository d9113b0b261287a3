import {ENTRY_KINDS, ENTRY_TYPES, type EntryType, isGpsType} from '@journal/core/entries/entryKinds';
import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {KindBadge} from '@/components/blocks/KindBadge/KindBadge';
import {MenuRow} from '@/components/blocks/MenuRow/MenuRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {useAccount} from '@/hooks/useAccount';
import {useAppServices} from '@/hooks/useAppServices';

const FORM_SCREENS = {gym: 'Gym', photo: 'PhotoForm', shave: 'ShaveForm', poker: 'PokerForm'} as const;

export const AddMenu: FC<{onClose: () => void}> = ({onClose}) => {
  const navigation = useNavigation();
  const {recorder} = useAppServices();
  const {menuGolf, menuGym} = useAccount();
  const types = ENTRY_TYPES.filter((type) => (type !== 'golf' || menuGolf) && (type !== 'gym' || menuGym));

  const open = async (type: EntryType): Promise<void> => {
    onClose();
    // If it does not start, the gym screen offers the way on.
    if (type === 'gym') await recorder.start(type).catch(() => undefined);
    if (isGpsType(type)) navigation.navigate('Tracking', {type});
    else navigation.navigate(FORM_SCREENS[type]);
  };

  return (
    <Sheet title="New entry" onClose={onClose}>
      <RowGroup isBare>
        {types.map((type) => <MenuRow key={type} label={ENTRY_KINDS[type].label} leading={<KindBadge type={type} />} onPress={() => open(type)} />)}
      </RowGroup>
    </Sheet>
  );
};
