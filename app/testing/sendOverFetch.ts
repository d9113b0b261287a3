import type {Transport} from '../utils/ApiGateway/types/Transport';

const BOUNDARY = 'stand-in-boundary';

/** In Node, a call's file is a Buffer. */
export function toHttp({headers, body}: Pick<Parameters<Transport>[0], 'headers' | 'body'>) {
  if (typeof body !== 'object') return {headers, body};
  return {
    headers: {...headers, 'content-type': `multipart/form-data; boundary=${BOUNDARY}`},
    body: Buffer.concat([
      Buffer.from(`--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\nContent-Type: image/jpeg\r\n\r\n`),
      body.file as unknown as Buffer,
      Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
    ]),
  };
}

export const sendOverFetch: Transport = async (call) => {
  const response = await fetch(call.url, {method: call.method, signal: call.signal, ...toHttp(call)});
  return {status: response.status, text: await response.text(), contentType: response.headers.get('content-type') ?? ''};
};
