import sharp from 'sharp';

type Colour = [red: number, green: number, blue: number];
/** In hundredths of the picture, with x measured from its middle. The tilt is in radians. */
type Oval = [colour: Colour, x: number, y: number, halfWidth: number, halfHeight: number, tilt?: number];

const SIDE_PX = 384;
const GROUND: Colour = [255, 227, 214];
const FUR: Colour = [217, 148, 74];
const EARS: Colour = [122, 74, 36];
const CREAM: Colour = [255, 248, 236];
const INK: Colour = [34, 34, 34];
const COLLAR: Colour = [231, 0, 11];
const TONGUE: Colour = [244, 114, 130];

/** The right half of a dog's portrait, from back to front. The left half mirrors it. */
const OVALS: Oval[] = [
  [FUR, 0, 104, 29, 30],
  [CREAM, 0, 105, 13, 22],
  [COLLAR, 0, 73, 22, 11],
  [FUR, 0, 48, 27, 29],
  [EARS, 28, 44, 9.5, 21, 0.32],
  [CREAM, 0, 44, 4, 20],
  [CREAM, 0, 63, 16, 13],
  [INK, 0, 65, 8.5, 6],
  [TONGUE, 0, 70, 4.5, 6],
  [CREAM, 5.6, 61.5, 6.2, 5.2],
  [INK, 0, 56, 5.8, 4.2],
  [INK, 11.5, 44, 3.3, 3.7],
  [CREAM, 10.7, 42.8, 1, 1],
];

function paintOval(pixels: Uint8ClampedArray, [colour, x, y, halfWidth, halfHeight, tilt = 0]: Oval): void {
  const [cos, sin] = [Math.cos(tilt), Math.sin(tilt)];
  const pxPerUnit = SIDE_PX / 100;
  for (let pixel = 0; pixel < SIDE_PX ** 2; pixel++) {
    const right = Math.abs((pixel % SIDE_PX + 0.5) / pxPerUnit - 50) - x;
    const down = Math.floor(pixel / SIDE_PX) / pxPerUnit - y;
    const radius = Math.sqrt(((right * cos - down * sin) / halfWidth) ** 2 + ((right * sin + down * cos) / halfHeight) ** 2);
    // The last pixel of the rim fades, which smooths it.
    const cover = Math.min(1, (1 - radius) * Math.min(halfWidth, halfHeight) * pxPerUnit);
    if (cover > 0) colour.forEach((value, channel) => pixels[pixel * 3 + channel]! += cover * (value - pixels[pixel * 3 + channel]!));
  }
}

/** Painted pixel by pixel, because the server keeps its SVG decoder switched off. */
export function drawMascot(): Promise<Buffer> {
  const pixels = new Uint8ClampedArray(Buffer.alloc(SIDE_PX ** 2 * 3, Buffer.from(GROUND)));
  for (const oval of OVALS) paintOval(pixels, oval);
  return sharp(pixels, {raw: {width: SIDE_PX, height: SIDE_PX, channels: 3}}).png({compressionLevel: 0}).toBuffer();
}
