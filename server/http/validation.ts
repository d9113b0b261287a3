import {fieldErrorsOf} from '@journal/core/input/fieldErrors';
import {LIMITS} from '@journal/core/limits';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import {InvalidFields, Refusal} from './refusals';

export const MAX_FIELD_ERRORS = 50;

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

export function installValidation(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', {parseAs: 'string'}, (request, json, done) => {
    // Some clients name the type on every call, with a body or without.
    if (json === '') done(null, undefined);
    else if (hasTooManyValues(json)) done(new Refusal(413, `At most ${LIMITS.pointsPerEntry.toLocaleString('en-US')} points are allowed`));
    else parseJson(request, json, done);
  });

  app.setValidatorCompiler<z.ZodType>(({schema}) => {
    const compiled = z.compile(schema);
    return (data) => {
      const result = compiled.safeParse(data);
      if (result.success) return {value: result.data};
      return {error: new InvalidFields(Object.fromEntries(Object.entries(fieldErrorsOf(result.error)).slice(0, MAX_FIELD_ERRORS)))};
    };
  });

  // Replies are typed against their schemas and the tests parse them; checking again here would double a history's cost.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
}
