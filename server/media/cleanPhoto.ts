import {LIMITS} from '@journal/core/limits';
import sharp from 'sharp';
import {InvalidFields, Refusal} from '../http/refusals';

const LONGEST_SIDE_PX = 4096;

// No other decoder, SVG's above all, ever sees an upload.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer']});
sharp.cache(false);

const unreadable = (): Promise<never> => Promise.reject(new InvalidFields({file: 'The photo must be a whole JPEG, PNG or WebP image'}));

/** An upright JPEG with no metadata: sharp keeps none unless told to. */
export async function cleanPhoto(upload: Buffer): Promise<{jpeg: Buffer; width: number; height: number}> {
  if (upload.length === 0) return unreadable();
  const {width, height} = await sharp(upload, {limitInputPixels: false}).metadata().catch(unreadable);
  if (width * height > LIMITS.photoPixels) throw new Refusal(413, `A photo can have at most ${LIMITS.photoPixels / 1e6} megapixels`);
  const {data, info} = await sharp(upload, {autoOrient: true, failOn: 'error'})
    .resize(LONGEST_SIDE_PX, LONGEST_SIDE_PX, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg({quality: 85})
    .toBuffer({resolveWithObject: true})
    .catch(unreadable);
  return {jpeg: data, width: info.width, height: info.height};
}
