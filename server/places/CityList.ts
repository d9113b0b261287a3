import {metresBetween} from '@journal/core/geo/metresBetween';
import type {Position} from '@journal/core/geo/position';
import type {City} from '@journal/core/places/placeSchemas';

export type CityTable = {
  /** A region of a country, and the words that may follow a city's name to mean it. */
  areas: {address: string; words: string[]}[];
  /** The largest first. */
  cities: [id: number, name: string, lat: number, lng: number, population: number, area: number][];
  /** Every name of every city, as `placeWords` joined by spaces: sorted, and one to a line, which is quicker to read than a list. */
  names: string;
  /** For each of the names: twice its city's index, plus one unless it is the name that the city is shown by. */
  bearers: number[];
};

/**
 * A match counts for its city's population times this. So "roma" is Rome before Roma in Texas,
 * and "bath" is Bath before the larger Bathinda.
 */
const WEIGHTS = {whole: [100, 10], begun: [3, 0.1], barelyBegun: [3, 0]} as const;

/** Fewer letters than this begin some foreign name of every large city: "per" would find Berlin. */
const TELLING_LENGTH = 4;

/** About 17 km for New York, and 400 m for a town of 5,000. */
const reachM = (population: number): number => Math.sqrt(population) / 170 * 1000;

/** Searches the bundled cities by name and by position. */
export class CityList {
  private readonly indexById: Map<number, number>;
  private readonly names: string[];
  /** Packed, as one letter matches tens of thousands of names. */
  private readonly populations: Uint32Array;

  constructor(private readonly table: CityTable) {
    this.names = table.names.split('\n');
    this.populations = Uint32Array.from(table.cities, (city) => city[4]);
    this.indexById = new Map(table.cities.map(([id], index) => [id, index]));
  }

  byId(id: number): City | undefined {
    const index = this.indexById.get(id);
    return index === undefined ? undefined : this.cityAt(index);
  }

  /** The best first. The words are the start of a name, or a whole name and then its region or country. */
  search(words: readonly string[], limit: number): City[] {
    const {areas, cities, bearers} = this.table;
    let best: {index: number; score: number}[] = [];
    for (let length = words.length; length > 0; length--) {
      const name = words.slice(0, length).join(' ');
      const areaWords = words.slice(length);
      const begun = name.length < TELLING_LENGTH ? WEIGHTS.barelyBegun : WEIGHTS.begun;
      const endOfWhole = this.firstNameFrom(`${name}\0`);
      const end = areaWords.length > 0 ? endOfWhole : this.firstNameFrom(`${name}\uffff`);
      for (let at = this.firstNameFrom(name); at < end; at++) {
        const index = bearers[at]! >> 1;
        const score = this.populations[index]! * (at < endOfWhole ? WEIGHTS.whole : begun)[bearers[at]! & 1]!;
        if (score <= (best[limit - 1]?.score ?? 0) || best.some((found) => found.index === index && found.score >= score)) continue;
        if (!areaWords.every((typed) => areas[cities[index]![5]]!.words.some((word) => word.startsWith(typed)))) continue;
        best = [...best.filter((found) => found.index !== index), {index, score}].sort((a, b) => b.score - a.score).slice(0, limit);
      }
    }
    return best.map(({index}) => this.cityAt(index));
  }

  /** The largest city that reaches the position, or else the one whose edge is nearest. The nearest centre is often a suburb's. */
  around(position: Position): {city: City; outsideM: number} {
    let nearest = {index: 0, outsideM: Infinity};
    this.table.cities.some(({2: lat, 3: lng, 4: population}, index) => {
      const outsideM = Math.max(0, metresBetween(position, {lat, lng}) - reachM(population));
      if (outsideM < nearest.outsideM) nearest = {index, outsideM};
      return outsideM === 0;
    });
    return {city: this.cityAt(nearest.index), outsideM: nearest.outsideM};
  }

  private cityAt(index: number): City {
    const [id, name, lat, lng, , area] = this.table.cities[index]!;
    return {id, name, address: this.table.areas[area]!.address, lat, lng};
  }

  private firstNameFrom(text: string): number {
    let [low, high] = [0, this.names.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.names[middle]! < text) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
