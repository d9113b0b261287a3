import {z} from 'zod';
import {positionSchema} from '../geo/position';
import {normalized, requiredTextSchema} from '../input/fieldSchemas';
import {LIMITS} from '../limits';
import {mediaUrlSchema} from '../media/mediaUrl';

const emailSchema = normalized(z.string('Enter your e-mail address').trim().toLowerCase(), 'An e-mail address', 254)
  .regex(/^[^\s@\p{C}]+@[^\s@.\p{C}]+(\.[^\s@.\p{C}]+)+$/u, 'Enter an e-mail address, such as name@example.com');

const passwordSchema = normalized(z.string('Enter your password'), 'A password', 1024);

export const signUpSchema = z.object({email: emailSchema, password: passwordSchema.min(8, 'Use at least 8 characters')});
export const signInSchema = z.object({email: emailSchema, password: passwordSchema.min(1, 'Enter your password')});

const editable = z.object({
  displayName: requiredTextSchema('A name', LIMITS.nameLength),
  photoUrl: mediaUrlSchema.nullable(),
  home: positionSchema.extend({cityId: z.int32()}).nullable(),
  onboardingDone: z.boolean(),
  tourDone: z.boolean(),
  menuGolf: z.boolean(),
  menuGym: z.boolean(),
  /** Null follows the device. */
  units: z.enum(['km', 'mi']).nullable(),
  mapStyle: z.enum(['standard', 'night']),
  friendsFeed: z.boolean(),
  recordingReminder: z.boolean(),
});

export const accountEditSchema = editable.partial();

/** A member as they see themselves. */
export const accountSchema = editable.extend({id: z.string(), email: z.string().nullable(), city: z.string().nullable()});

export type Credentials = z.infer<typeof signInSchema>;
export type Account = z.infer<typeof accountSchema>;
export type AccountEdit = z.infer<typeof accountEditSchema>;
export type Units = NonNullable<Account['units']>;
export type MapStyle = Account['mapStyle'];
