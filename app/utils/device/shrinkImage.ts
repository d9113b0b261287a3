import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import type {ShrunkImage} from '@/types/Device';

const LONGEST_SIDE = 1600;

/** A fresh JPEG: upright, and without the original's position and other metadata. */
export async function shrinkImage(uri: string): Promise<ShrunkImage> {
  const context = ImageManipulator.manipulate(uri);
  try {
    let image = await context.renderAsync();
    const scale = LONGEST_SIDE / Math.max(image.width, image.height);
    if (scale < 1) {
      const size = {width: Math.max(1, Math.round(image.width * scale)), height: Math.max(1, Math.round(image.height * scale))};
      image.release();
      image = await context.resize(size).renderAsync();
    }
    return await image.saveAsync({format: SaveFormat.JPEG, compress: 0.8}).finally(() => image.release());
  } finally {
    context.release();
  }
}
