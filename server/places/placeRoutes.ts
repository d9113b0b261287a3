import {positionSchema} from '@journal/core/geo/position';
import {cityRankSchema, citySchema, foundPlacesSchema, placeQuerySchema} from '@journal/core/places/placeSchemas';
import {withDistance} from '@journal/core/places/withDistance';
import {z} from 'zod';
import {readAccount} from '../accounts/accountQueries';
import type {Routes} from '../context';
import {searchFavourites} from '../favourites/favouriteQueries';
import {bundledCities} from './bundledCities';
import {placeWords} from './placeWords';
import {readRank} from './readRank';

const RESULTS_OF_EACH_KIND = 10;

// zod's own coercion would read "lat=" as the equator.
const inQuery = (schema: z.ZodNumber): z.ZodType<number> =>
  z.preprocess((text) => typeof text === 'string' && text.trim() ? Number(text) : text, schema);

const positionQuery = z.object({lat: inQuery(positionSchema.shape.lat), lng: inQuery(positionSchema.shape.lng)});

const searchQuery = positionQuery.partial().extend({q: placeQuerySchema})
  .refine(({lat, lng}) => (lat === undefined) === (lng === undefined), {path: ['lng'], error: 'Give both lat and lng, or neither'});

export const placeRoutes: Routes = async (app, {db}) => {
  app.get('/places', {
    schema: {operationId: 'searchPlaces', querystring: searchQuery, response: {200: foundPlacesSchema}},
  }, async ({memberId, query: {q, lat, lng}}) => {
    const origin = lat === undefined || lng === undefined ? (await readAccount(db, memberId)).home : {lat, lng};
    const words = placeWords(q);
    return {
      favourites: withDistance(await searchFavourites(db, memberId, words, RESULTS_OF_EACH_KIND), origin),
      cities: withDistance(bundledCities().search(words, RESULTS_OF_EACH_KIND), origin),
    };
  });

  app.get('/places/city', {
    schema: {operationId: 'suggestCity', querystring: positionQuery, response: {200: citySchema}},
  }, (request) => bundledCities().around(request.query).city);

  app.get('/me/rank', {
    schema: {operationId: 'getRank', querystring: z.object({cityId: inQuery(z.int32()).optional()}), response: {200: cityRankSchema}},
  }, async ({memberId, query}) => readRank(db, memberId, query.cityId ?? (await readAccount(db, memberId)).home?.cityId));
};
