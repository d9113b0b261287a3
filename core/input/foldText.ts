/** Letters that Unicode does not take apart into a plain one and a mark, and the Greek s that ends a word. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th', ð: 'd', đ: 'd', ħ: 'h', ı: 'i', ł: 'l', ø: 'o', ə: 'a', ς: 'σ',
};

const ACCENTS_AND_INVISIBLES = /[\u0300-\u036f]|[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** The form in which typed text is compared: without letter case, accents or stray spaces. " Łódź " gives "lodz". */
export const foldText = (text: string): string => text
  .normalize('NFKD')
  .toLowerCase()
  .replace(ACCENTS_AND_INVISIBLES, '')
  .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
  .replace(/\s+/g, ' ')
  .trim();
