export const LIMITS = {
  pointsPerEntry: 100_000,
  tagsPerEntry: 500,
  setsPerEntry: 500,
  photosPerEntry: 20,
  noteLength: 2_000,
  tagLabelLength: 40,
  nameLength: 40,
  photoBytes: 20 * 1024 * 1024,
  photoPixels: 100_000_000,
  failedSignInsPerMinute: 10,
  signUpsPerMinute: 30,
} as const;
