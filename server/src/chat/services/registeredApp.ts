import { HttpError } from '../../core/errors';
import type { ChatProtocol } from './chatProtocol';

/** The start of OAuth for a service whose admin registers this server by hand. */
export const startWithRegisteredApp =
  (tokenPath: string): ChatProtocol['startOAuth'] =>
  async (_http, serverUrl, _callbackUrl, { clientId, clientSecret }) => {
    if (!clientId) throw new HttpError(400, 'chat:client_id_needed', {}, { field: 'clientId' });
    return {
      authorizeUrl: `${serverUrl}/oauth/authorize`,
      client: { tokenUrl: `${serverUrl}${tokenPath}`, clientId, clientSecret },
    };
  };
