import type {Client} from '@/openapi-client/client';
import type {Device} from '@/types/Device';
import type {Gatekeeper} from '@/utils/Gatekeeper/Gatekeeper';
import {RequestFailure} from './RequestFailure';
import {failureOfReply} from './utils/failureOfReply';
import {sendUnlessStalled} from './utils/sendUnlessStalled';

export type CallOptions = {client: Client; throwOnError: true; fetch: typeof fetch};

/** Sets up the generated client: the address, the token, the timeout, and `RequestFailure` for all that goes wrong. */
export class ApiGateway {
  constructor(private readonly device: Pick<Device, 'serverUrl' | 'client' | 'transport'>, private readonly gatekeeper: Gatekeeper) {
    device.client.setConfig({
      baseUrl: device.serverUrl,
      throwOnError: true,
      fetch: (request) => this.exchangeAsMember(request as Request),
    });
  }

  /** Options for a generated call that tie it to one token, whoever signs in while it waits. */
  using(token: string | null, file?: Blob): CallOptions {
    return {client: this.device.client, throwOnError: true, fetch: (request) => this.exchange(request as Request, token, file)};
  }

  addressOf(path: string): string {
    return this.device.serverUrl + path;
  }

  /** Callers cache what they get, so a reply that outlasts its member must not reach them. */
  private async exchangeAsMember(request: Request): Promise<Response> {
    const pass = await this.gatekeeper.pass();
    const response = await this.exchange(request, pass?.token ?? null);
    if (pass && pass.memberId !== this.gatekeeper.memberId) throw new RequestFailure('You signed out before the server answered.', 0);
    return response;
  }

  private async exchange(request: Request, token: string | null, file?: Blob): Promise<Response> {
    const {method, url, signal} = request;
    const json = await request.text();
    const headers = {...json ? {'content-type': 'application/json'} : {}, ...token ? {authorization: `Bearer ${token}`} : {}};
    const reply = await sendUnlessStalled(this.device.transport, {method, url, headers, body: file ? {file} : json || undefined, signal});
    const failure = failureOfReply(reply);
    if (failure?.status === 401 && token) await this.gatekeeper.expire(token);
    if (failure) throw failure;
    return new Response(reply.text || null, {status: reply.status, headers: {'content-type': 'application/json'}});
  }
}
