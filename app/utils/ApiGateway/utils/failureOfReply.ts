import {z} from 'zod';
import {RequestFailure} from '../RequestFailure';
import type {Reply} from '../types/Transport';

const errorBodySchema = z.union([z.object({errors: z.record(z.string(), z.string())}), z.object({message: z.string()})]);

function errorBodyOf(text: string): z.infer<typeof errorBodySchema> | undefined {
  try {
    return errorBodySchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

const isJson = ({contentType}: Reply): boolean => contentType.startsWith('application/json');

/** A Wi-Fi sign-in page answers 200 to anything. Taking that for the server's word would drop a recording from the queue. */
export function failureOfReply(reply: Reply): RequestFailure | null {
  const {status, text} = reply;
  if (status === 204 || (status < 300 && isJson(reply))) return null;
  if (status >= 500) return new RequestFailure('The server had a problem. Try again in a moment.', status);
  const body = status >= 400 ? errorBodyOf(text) : undefined;
  if (body) return 'errors' in body ? RequestFailure.ofFields(body.errors) : new RequestFailure(body.message, status);
  if (status === 413) return new RequestFailure('This is larger than the server accepts.', status);
  return new RequestFailure(`Something other than the server answered (${status}). Check your connection.`, 0);
}
