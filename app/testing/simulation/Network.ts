import type {FastifyInstance} from 'fastify';
import type {Reply, Transport} from '../../utils/ApiGateway/types/Transport';
import {toHttp} from '../sendOverFetch';

type Call = Parameters<Transport>[0];
type Flight = {call: Call; reply?: Reply; resolve: (reply: Reply) => void; reject: (error: Error) => void};

const SERVER_ERROR = {status: 500, text: '{"message":"Broken"}', contentType: 'application/json'};
const SIGN_IN_PAGE = {status: 200, text: '<h1>Free Wi-Fi</h1>', contentType: 'text/html'};

export const MISHAPS = ['lost', 'serverError', 'signInPage', 'revoked', 'late'] as const;

/** Holds every call and every reply until the simulation moves it, so the seed decides their order. */
export class Network {
  readonly flights: Flight[] = [];

  constructor(private readonly server: FastifyInstance) {}

  transport: Transport = (call) => new Promise((resolve, reject) => this.flights.push({call, resolve, reject}));

  /** A call reaches the server, or its reply reaches the device. A mishap can strike on either leg. */
  async move(flight: Flight, mishap?: typeof MISHAPS[number]) {
    if (mishap === 'revoked') await this.serve({...flight.call, method: 'POST', url: '/api/auth/logout', body: undefined});
    if (!flight.reply && (!mishap || mishap === 'revoked')) {
      flight.reply = await this.serve(flight.call);
      return;
    }
    this.flights.splice(this.flights.indexOf(flight), 1);
    if (mishap === 'lost' || mishap === 'late') flight.reject(new Error('No reply'));
    else flight.resolve(mishap === 'serverError' ? SERVER_ERROR : mishap === 'signInPage' ? SIGN_IN_PAGE : flight.reply!);
    // The device has given up, yet the call still arrives. Of two edits the last to arrive wins, so no order of them is wrong.
    if (mishap === 'late' && flight.call.method !== 'PATCH') this.flights.push({call: flight.call, resolve: () => {}, reject: () => {}});
  }

  async serve(call: Pick<Call, 'method' | 'url' | 'headers' | 'body'>): Promise<Reply> {
    const {headers, body} = toHttp(call);
    const response = await this.server.inject({method: call.method as 'GET', url: call.url, headers, payload: body});
    return {status: response.statusCode, text: response.body, contentType: String(response.headers['content-type'])};
  }
}
