import type {PressableProps} from 'react-native';

/** Only a browser needs help with the space bar. */
export const pressOnSpace: (props: PressableProps) => object = () => ({});
