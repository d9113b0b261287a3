import type {KeyboardEvent} from 'react';
import type {PressableProps} from 'react-native';

const clickOnSpace = (event: KeyboardEvent<HTMLElement>): void => {
  if (event.key !== ' ') return;
  event.preventDefault();
  event.currentTarget.click();
};

/** react-native-web lets the space bar press buttons only. */
export const pressOnSpace = ({role}: PressableProps): object => role === 'radio' || role === 'checkbox' ? {onKeyDown: clickOnSpace} : {};
