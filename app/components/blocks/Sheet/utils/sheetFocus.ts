import type {PressableProps} from 'react-native';

export const UNFOCUSABLE: PressableProps = {tabIndex: -1};

/** A phone's modal hands the focus back by itself. */
export const useFocusReturn = (): void => undefined;
