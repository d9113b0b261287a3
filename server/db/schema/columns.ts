import {deflateRawSync, inflateRawSync} from 'node:zlib';
import {customType} from 'drizzle-orm/pg-core';

/** An ISO 8601 instant held as epoch milliseconds, which no session time zone or driver can bend. */
export const instant = customType<{data: string; driverData: number | string}>({
  dataType: () => 'bigint',
  toDriver: (iso) => Date.parse(iso),
  fromDriver: (ms) => new Date(Number(ms)).toISOString(),
});

type Point = Record<string, number | null>;
type PointColumns = Record<string, (number | null)[]>;

function pack(points: Point[]): Buffer {
  const columns = Object.keys(points[0] ?? {}).map((field) => [field, points.map((point) => point[field])]);
  return deflateRawSync(JSON.stringify(Object.fromEntries(columns)), {level: 3});
}

function unpack(packed: Uint8Array): Point[] {
  const points: Point[] = [];
  for (const [field, values] of Object.entries(JSON.parse(inflateRawSync(packed).toString()) as PointColumns)) {
    values.forEach((value, index) => {
      (points[index] ??= {})[field] = value;
    });
  }
  return points;
}

/** A whole path in one value, exact to the last bit: a list for each field, deflated. */
export const packedPoints = customType<{data: Point[]; driverData: Uint8Array}>({dataType: () => 'bytea', toDriver: pack, fromDriver: unpack});

/** Encoded polylines never hold a space, and splitting on one is much quicker than parsing an array. */
export const polylines = customType<{data: string[]; driverData: string}>({
  dataType: () => 'text',
  toDriver: (line) => line.join(' '),
  fromDriver: (text) => text ? text.split(' ') : [],
});
