import type {Route} from '@journal/core/lines/route';

// Thousands of routes cross between threads far quicker as one text. No id, type or encoded line has white space in it.

export const packRoutes = (routes: readonly Route[]): string => routes.map(({id, type, line}) => [id, type, ...line].join(' ')).join('\n');

export const unpackRoutes = (text: string): Route[] => (text ? text.split('\n') : []).map((row) => {
  const words = row.split(' ');
  return {id: words[0]!, type: words[1] as Route['type'], line: words.slice(2)};
});
