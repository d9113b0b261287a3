import {foldText} from '@journal/core/input/foldText';

const SPELLED_OUT = new Map([['st', 'saint'], ['ste', 'sainte'], ['ft', 'fort'], ['mt', 'mount']]);

/** The words by which a place is found, from its name or from a search. "St. John's" gives saint, johns. */
export function placeWords(text: string): string[] {
  const words = foldText(text).replace(/['‘’`ʻʼ]/g, '').split(/[\s\p{P}]+/u).filter(Boolean);
  // A last "st" may be the start of Stockholm, and a last "mt" Montana.
  return words.map((word, index) => (index < words.length - 1 && SPELLED_OUT.get(word)) || word);
}
