import {StackActions, useNavigation} from '@react-navigation/native';
import {atom, useSetAtom} from 'jotai';
import {useCallback} from 'react';

/** The journal starts afresh on each return, so no chosen day or scroll position hides the new entry. */
export const journalReturnsAtom = atom(0);

export function useReturnToJournal(): () => void {
  const navigation = useNavigation();
  const setReturns = useSetAtom(journalReturnsAtom);
  return useCallback(() => {
    setReturns((count) => count + 1);
    navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Journal'}));
  }, [navigation, setReturns]);
}
