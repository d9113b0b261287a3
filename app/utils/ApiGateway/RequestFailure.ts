import type {FieldErrors} from '@journal/core/input/fieldErrors';

/** A call or an input that did not succeed, with a message fit to show. `status` is 0 when no reply came. */
export class RequestFailure extends Error {
  override readonly name = 'RequestFailure';

  constructor(message: string, readonly status: number, readonly fields: FieldErrors = {}) {
    super(message);
  }

  static ofFields(fields: FieldErrors): RequestFailure {
    return new RequestFailure([...new Set(Object.values(fields))].slice(0, 3).join('. '), 422, fields);
  }

  /** Sending the same again would get the same answer. */
  get isRefusal(): boolean {
    return this.status >= 400 && this.status < 500 && ![401, 408, 429].includes(this.status);
  }
}
