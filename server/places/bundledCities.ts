import {readFileSync} from 'node:fs';
import type {City} from '@journal/core/places/placeSchemas';
import {InvalidFields} from '../http/refusals';
import {CITY_LIST_FILE} from '../paths';
import {CityList} from './CityList';

let list: CityList | undefined;

/** Read once. That blocks for a moment, so `runServer` asks before it listens; the operator's commands never do. */
export const bundledCities = (): CityList => list ??= new CityList(JSON.parse(readFileSync(CITY_LIST_FILE, 'utf8')));

export function requireCity(id: number, field: string): City {
  const city = bundledCities().byId(id);
  if (!city) throw new InvalidFields({[field]: 'No city has this id. Take one from a place search'});
  return city;
}
