import {RequestFailure} from './RequestFailure';

/** The server has nothing to show for an id: it is unknown, hidden from this member, or from a mistyped link. */
export const isMissing = (error: unknown): boolean => error instanceof RequestFailure && [404, 422].includes(error.status);
