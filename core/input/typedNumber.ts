import {z} from 'zod';

const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED = /^([1-9]\d{0,2}([ '’.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** Keypads in Arabic, Persian and East Asian layouts type their own digits and signs. */
const toAscii = (text: string): string => text.normalize('NFKC')
  .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
  .replace('\u066b', '.')
  .replace('\u2212', '-')
  .trim();

function readMagnitude(text: string): number {
  if (PLAIN.test(text)) return Number(text.replace(',', '.'));
  const [, whole, , fraction = '0'] = GROUPED.exec(text) ?? [];
  return whole ? Number(`${whole.replace(/\D/g, '')}.${fraction}`) : NaN;
}

type Wording = {example: string; unit?: RegExp};

/** Reads a number as people type it: with a decimal comma or point, stray spaces, or its unit. Empty text reads as undefined. */
export const typedNumber = ({example, unit}: Wording): z.ZodType<number | undefined, string> => z.string().transform((typed, context) => {
  const text = toAscii(typed);
  if (!text) return undefined;
  const digits = text.replace(/^[+-]/, '').replace(unit ?? '', '').trim();
  const magnitude = readMagnitude(digits);
  if (AMBIGUOUS.test(digits)) {
    const readings = `${digits.replace(/\D/, '')} or ${magnitude}`;
    context.addIssue({code: 'custom', message: `This could mean ${readings}. Use no thousands separator and at most two decimals`});
  } else if (Number.isNaN(magnitude)) {
    context.addIssue({code: 'custom', message: `Enter a number, such as ${example}`});
  }
  return text.startsWith('-') && magnitude ? -magnitude : magnitude;
});
