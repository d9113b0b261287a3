import {LIMITS} from '@journal/core/limits';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import {MAX_FIELD_ERRORS} from './validation';

/** Room for the most points, each spelled out to full precision. */
export const PATH_BODY_BYTES = 24 * 1024 * 1024;

const LONGEST_OTHER_LIST = Math.max(LIMITS.tagsPerEntry, LIMITS.setsPerEntry, LIMITS.photosPerEntry);

type Lists = {points?: unknown; tags?: unknown; sets?: unknown; photos?: unknown; poker?: {hole?: unknown; board?: unknown} | null};

/**
 * The options of a call that takes a whole path. zod describes every bad item of a list before it checks the length,
 * which takes seconds at this size. So a list that will be refused anyway is first cut to what earns the same messages.
 */
export function takesPathOf(pointSchema: z.ZodType): {bodyLimit: number; preValidation: (request: FastifyRequest) => Promise<void>} {
  const compiled = z.compile(pointSchema);
  return {
    bodyLimit: PATH_BODY_BYTES,
    async preValidation({body}) {
      const {points, tags, sets, photos, poker} = (body ?? {}) as Lists;
      for (const list of [tags, sets, photos, poker?.hole, poker?.board]) if (Array.isArray(list)) list.splice(LONGEST_OTHER_LIST + 1);
      if (!Array.isArray(points)) return;
      const firstBad = points.findIndex((point) => !z.validate(compiled, point));
      points.splice(firstBad < 0 ? LIMITS.pointsPerEntry + 1 : firstBad + MAX_FIELD_ERRORS);
    },
  };
}
