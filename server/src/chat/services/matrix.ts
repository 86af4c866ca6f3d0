import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { HttpError } from '../../core/errors';
import { ChatFailure, tolerate, type ChatHttp } from '../chatHttp';
import { bearer, type Channel, type ChatLogin, type ChatProtocol } from './chatProtocol';

const api = (login: ChatLogin, path: string) => ({
  url: `${login.serverUrl}/_matrix/client/v3${path}`,
  headers: bearer(login),
});

/** Reads one room's state; what is unset is `undefined`. */
const stateReader =
  (http: ChatHttp, login: ChatLogin, roomId: string) =>
  <State>(type: string, schema: z.ZodType<State>, query = '') =>
    http(api(login, `/rooms/${encodeURIComponent(roomId)}/state/m.room.${type}/${query}`), schema).catch(
      tolerate('not_found'),
    );

// Old rooms may hold their levels as strings.
const level = z.coerce.number();
const levels = z.record(z.string(), level).default({});
const powerLevels = z.object({
  users: levels,
  events: levels,
  users_default: level.default(0),
  events_default: level.default(0),
});
const creation = z.object({
  sender: z.string().optional(),
  content: z
    .object({ room_version: z.string().optional(), additional_creators: z.array(z.string()).optional() })
    .optional(),
});

async function asChannel(http: ChatHttp, login: ChatLogin, roomId: string): Promise<Channel | undefined> {
  const state = stateReader(http, login, roomId);
  if (await state('encryption', z.object({}))) return undefined;
  const me = login.userId ?? '';
  const power = await state('power_levels', powerLevels);
  if (
    power &&
    (power.users[me] ?? power.users_default) < (power.events['m.room.message'] ?? power.events_default)
  ) {
    // From version 12, a room's creators have every power without being listed.
    const { sender, content } = (await state('create', creation, '?format=event')) ?? {};
    if (!(
      Number(content?.room_version) >= 12 && [sender, ...(content?.additional_creators ?? [])].includes(me)
    ))
      return undefined;
  }
  return {
    id: roomId,
    name: (await state('name', z.object({ name: z.string().optional() })))?.name || roomId,
  };
}

const endpoint = z.url({ protocol: /^https?$/ });
const authMetadata = z.object({
  authorization_endpoint: endpoint,
  token_endpoint: endpoint,
  registration_endpoint: endpoint,
});
const roomsAtOnce = 8;

export const matrix: ChatProtocol = {
  markdown: false,

  async startOAuth(http, serverUrl, callbackUrl) {
    const metadata = await http({ url: `${serverUrl}/_matrix/client/v1/auth_metadata` }, authMetadata).catch(
      tolerate('not_found'),
    );
    if (!metadata) throw new HttpError(400, 'chat:no_browser_sign_in');
    const body = {
      client_name: 'Video Review Editing',
      client_uri: new URL('/', callbackUrl).href,
      redirect_uris: [callbackUrl],
      application_type: 'web',
      token_endpoint_auth_method: 'none',
      response_types: ['code'],
      grant_types: ['authorization_code', 'refresh_token'],
    };
    const registered = await http(
      { method: 'POST', url: metadata.registration_endpoint, body },
      z.object({ client_id: z.string() }),
    ).catch(tolerate('refused'));
    if (!registered) throw new HttpError(400, 'chat:registration_refused');
    const scope = `urn:matrix:client:api:* urn:matrix:client:device:${randomBytes(8).toString('hex')}`;
    return {
      authorizeUrl: metadata.authorization_endpoint,
      client: { tokenUrl: metadata.token_endpoint, clientId: registered.client_id },
      extraQuery: { response_mode: 'query', scope },
    };
  },

  async whoAmI(http, login) {
    const { user_id } = await http(api(login, '/account/whoami'), z.object({ user_id: z.string() }));
    return { id: user_id, name: user_id };
  },

  async channels(http, login) {
    const { joined_rooms } = await http(
      api(login, '/joined_rooms'),
      z.object({ joined_rooms: z.array(z.string()) }),
    );
    const channels = [];
    for (let from = 0; from < joined_rooms.length; from += roomsAtOnce)
      channels.push(
        ...(await Promise.all(
          joined_rooms.slice(from, from + roomsAtOnce).map((id) => asChannel(http, login, id)),
        )),
      );
    return channels.filter((channel) => channel !== undefined);
  },

  async post(http, login, { id, channelId, text }) {
    // A room can be encrypted later, and would still take this in the clear.
    if (await stateReader(http, login, channelId)('encryption', z.object({})))
      throw new ChatFailure('encrypted');
    const path = `/rooms/${encodeURIComponent(channelId)}/send/m.room.message/${id}`;
    // An empty `m.mentions` also turns off the matching of names and @room in the text.
    const body = { msgtype: 'm.text', body: text, 'm.mentions': {} };
    await http({ ...api(login, path), method: 'PUT', body }, z.object({ event_id: z.string() }));
  },
};
