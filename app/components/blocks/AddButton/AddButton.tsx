import {useFocusEffect} from '@react-navigation/native';
import {type FC, useCallback, useState} from 'react';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Tappable} from '@/components/blocks/Tappable/Tappable';
import {AddMenu} from './components/AddMenu';

/** The + button and its menu; its parent places it. */
export const AddButton: FC = () => {
  const [isOpen, setIsOpen] = useState(false);
  // The browser's Back can change the tab under the menu.
  useFocusEffect(useCallback(() => () => setIsOpen(false), []));
  return (
    <>
      <Tappable aria-label="New entry" onPress={() => setIsOpen(true)} className="h-56 w-56 items-center rounded-full bg-accent shadow-card">
        <Icon name="plus" size={32} tone="white" />
      </Tappable>
      {isOpen && <AddMenu onClose={() => setIsOpen(false)} />}
    </>
  );
};
