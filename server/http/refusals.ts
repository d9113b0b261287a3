import type {FieldErrors} from '@journal/core/input/fieldErrors';

/** Answers `{message}`. */
export class Refusal extends Error {
  constructor(readonly statusCode: number, message: string) {
    super(message);
  }
}

/** Answers 422 `{errors}`. */
export class InvalidFields extends Error {
  constructor(readonly errors: FieldErrors) {
    super('Invalid request');
  }
}

export const notFound = (noun: string): Refusal => new Refusal(404, `This ${noun} does not exist`);

export const idTaken = (): Refusal => new Refusal(409, 'This id is already in use');

export const signedOut = (): Refusal => new Refusal(401, 'Sign in to continue');
