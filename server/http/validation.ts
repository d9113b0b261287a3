import {fieldErrorsOf} from '@journal/core/input/fieldErrors';
import {LIMITS} from '@journal/core/limits';
import type {FastifyInstance} from 'fastify';
import type {z} from 'zod';
import {InvalidFields, Refusal} from './refusals';

/** Room for the most points, each spelled out to full precision. */
export const PATH_BODY_BYTES = 24 * 1024 * 1024;

const MAX_FIELD_ERRORS = 50;
const LONGEST_OTHER_LIST = Math.max(LIMITS.tagsPerEntry, LIMITS.setsPerEntry, LIMITS.photosPerEntry);
// Well above what the largest valid entry holds, whatever its texts say.
const MAX_MARKS = {'{': LIMITS.pointsPerEntry * 1.5, '[': LIMITS.pointsPerEntry / 2, ',': LIMITS.pointsPerEntry * 10};

/** Megabytes of "{}," would fill the heap while being parsed, so they are counted first. */
function hasTooManyValues(json: string): boolean {
  return Object.entries(MAX_MARKS).some(([mark, most]) => {
    let count = 0;
    for (let at = json.indexOf(mark); at >= 0 && count <= most; at = json.indexOf(mark, at + 1)) count++;
    return count > most;
  });
}

/** zod checks every item of a list before its length. One item too many earns the same message, at a bounded cost. */
function cutOverlongLists(value: unknown, depth: number): void {
  if (typeof value !== 'object' || value === null || Array.isArray(value) || depth === 0) return;
  for (const [field, child] of Object.entries(value)) {
    if (Array.isArray(child)) child.splice((field === 'points' ? LIMITS.pointsPerEntry : LONGEST_OTHER_LIST) + 1);
    else cutOverlongLists(child, depth - 1);
  }
}

export function installValidation(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', {parseAs: 'string'}, (request, json, done) => {
    // Some clients name the type on every call, with a body or without.
    if (json === '') done(null, undefined);
    else if (hasTooManyValues(json)) done(new Refusal(413, `At most ${LIMITS.pointsPerEntry.toLocaleString('en-US')} points are allowed`));
    else parseJson(request, json, done);
  });

  app.setValidatorCompiler<z.ZodType>(({schema}) => (data) => {
    cutOverlongLists(data, 2);
    const result = schema.safeParse(data);
    if (result.success) return {value: result.data};
    return {error: new InvalidFields(Object.fromEntries(Object.entries(fieldErrorsOf(result.error)).slice(0, MAX_FIELD_ERRORS)))};
  });

  // Replies are typed against their schemas and the tests parse them; checking again here would double a history's cost.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
}
