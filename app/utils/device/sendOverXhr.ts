import type {Transport} from '@/utils/ApiGateway/types/Transport';

function formWith(file: Blob): FormData {
  const form = new FormData();
  form.append('file', file);
  return form;
}

/** Unlike fetch, XMLHttpRequest reports an upload's progress. */
export const sendOverXhr: Transport = ({method, url, headers, body, signal, onProgress}) => new Promise((resolve, reject) => {
  const request = new XMLHttpRequest();
  request.open(method, url);
  for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
  request.onprogress = request.upload.onprogress = onProgress;
  request.onerror = request.onabort = request.ontimeout = () => reject(new Error(`No reply to ${method} ${url}`));
  request.onload = () => resolve({status: request.status, text: request.responseText, contentType: request.getResponseHeader('content-type') ?? ''});
  signal.addEventListener('abort', () => request.abort());
  request.send(typeof body === 'object' ? formWith(body.file) : body);
});
