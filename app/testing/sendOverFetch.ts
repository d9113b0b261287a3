import type {Transport} from '../utils/ApiGateway/types/Transport';

const BOUNDARY = 'stand-in-boundary';

/** The app's transport for Node, where a file is a Buffer. */
export const sendOverFetch: Transport = async ({method, url, headers, body, signal}) => {
  const multipart = typeof body === 'object' && {
    headers: {...headers, 'content-type': `multipart/form-data; boundary=${BOUNDARY}`},
    body: Buffer.concat([
      Buffer.from(`--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\nContent-Type: image/jpeg\r\n\r\n`),
      body.file as unknown as Buffer,
      Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
    ]),
  };
  const response = await fetch(url, {method, signal, ...multipart || {headers, body: body as string | undefined}});
  return {status: response.status, text: await response.text(), contentType: response.headers.get('content-type') ?? ''};
};
