import {useSyncExternalStore} from 'react';
import {Appearance} from 'react-native';

// Not useColorScheme: it asks the browser at each render, and Chromium sends no change event once it has been asked.
let scheme = Appearance.getColorScheme();
Appearance.addChangeListener(({colorScheme}) => scheme = colorScheme);

const subscribe = (onChange: () => void): () => void => Appearance.addChangeListener(onChange).remove;

export const useIsDark = (): boolean => useSyncExternalStore(subscribe, () => scheme === 'dark');
