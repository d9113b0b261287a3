import {withThousands} from './formatDistance';

export const formatCount = (count: number, noun: string, plural: string = `${noun}s`): string =>
  `${withThousands(count)} ${count === 1 ? noun : plural}`;
