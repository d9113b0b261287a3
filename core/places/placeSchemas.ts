import {z} from 'zod';
import {positionSchema} from '../geo/position';
import {idSchema, requiredTextSchema, textSchema} from '../input/fieldSchemas';
import {LIMITS} from '../limits';

export const favouriteNameSchema = requiredTextSchema('A name', LIMITS.placeNameLength);

export const placeQuerySchema = textSchema('A search', LIMITS.placeNameLength);

/** A place as a list shows it: "Portland" above "Maine, United States". */
const placeSchema = positionSchema.extend({name: z.string(), address: z.string()});

/** The id is GeoNames'. */
export const citySchema = placeSchema.extend({id: z.int32()});

export const favouriteSchema = placeSchema.extend({id: z.string()});

/** Without a `cityId`, the address comes from the position. */
export const newFavouriteSchema = positionSchema.extend({id: idSchema, name: favouriteNameSchema, cityId: z.int32().optional()});

const distance = {distanceM: z.number().nullable()};

export const foundPlacesSchema = z.object({favourites: z.array(favouriteSchema.extend(distance)), cities: z.array(citySchema.extend(distance))});

export const cityRankSchema = z.object({city: z.string(), rank: z.int(), memberCount: z.int()});

export type Place = z.infer<typeof placeSchema>;
export type City = z.infer<typeof citySchema>;
export type Favourite = z.infer<typeof favouriteSchema>;
export type NewFavourite = z.infer<typeof newFavouriteSchema>;
export type CityRank = z.infer<typeof cityRankSchema>;
