import {phone} from '../phone';
import {sendOverFetch} from '../sendOverFetch';

/** React Native's XMLHttpRequest, as far as the app uses it, over Node's fetch. */
export class XhrStandIn {
  readonly upload = {};
  status = 0;
  responseText = '';
  onload = () => {};
  onerror = () => {};
  private readonly controller = new AbortController();
  private readonly call = {method: '', url: '', headers: {}, signal: this.controller.signal, onProgress: () => {}};
  private contentType = '';

  open(method, url) {
    Object.assign(this.call, {method, url});
  }

  setRequestHeader(name, value) {
    this.call.headers[name] = value;
  }

  getResponseHeader() {
    return this.contentType;
  }

  abort() {
    this.controller.abort();
  }

  send(body) {
    const payload = body?.getParts ? {file: phone.files.get(body.getParts()[0].uri)} : body;
    const sent = phone.isOnline ? sendOverFetch({...this.call, body: payload}) : Promise.reject(new Error('Offline'));
    sent.then(({status, text, contentType}) => {
      Object.assign(this, {status, responseText: text, contentType});
      this.onload();
    }, () => this.onerror());
  }
}
