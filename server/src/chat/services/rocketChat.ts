import { z } from 'zod';
import { HttpError } from '../../core/errors';
import { tolerate } from '../chatHttp';
import { bearer, type ChatLogin, type ChatProtocol } from './chatProtocol';
import { startWithRegisteredApp } from './registeredApp';

function api(login: ChatLogin, path: string) {
  if (!login.userId) throw new HttpError(400, 'chat:user_id_needed', {}, { field: 'userId' });
  const proof = login.oauth ? bearer(login) : { 'x-auth-token': login.token };
  return { url: `${login.serverUrl}/api/v1${path}`, headers: { ...proof, 'x-user-id': login.userId } };
}

const success = z.object({ success: z.literal(true) });
const room = z.object({
  _id: z.string(),
  t: z.string(),
  name: z.string().optional(),
  fname: z.string().optional(),
  archived: z.boolean().optional(),
  ro: z.boolean().optional(),
  encrypted: z.boolean().optional(),
  muted: z.array(z.string()).optional(),
});

export const rocketChat: ChatProtocol = {
  markdown: true,
  startOAuth: startWithRegisteredApp('/oauth/token'),

  async whoAmI(http, login) {
    const userInfo = { url: `${login.serverUrl}/oauth/userinfo`, headers: bearer(login) };
    const userId =
      login.oauth && !login.userId ? (await http(userInfo, z.object({ sub: z.string() }))).sub : login.userId;
    const { _id, username } = await http(
      api({ ...login, userId }, '/me'),
      z.object({ _id: z.string(), username: z.string() }),
    );
    return { id: _id, name: username };
  },

  async channels(http, login) {
    const me = await this.whoAmI(http, login);
    const { update } = await http(api(login, '/rooms.get'), z.object({ update: z.array(room) }));
    return update
      .filter(
        ({ t, archived, ro, encrypted, muted }) =>
          (t === 'c' || t === 'p') && !archived && !ro && !encrypted && !muted?.includes(me.name),
      )
      .map(({ _id, fname, name }) => ({ id: _id, name: fname ?? name ?? _id }));
  },

  async post(http, login, { id, channelId, text }) {
    const body = { message: { _id: id, rid: channelId, msg: text }, previewUrls: [] };
    await http({ ...api(login, '/chat.sendMessage'), method: 'POST', body }, success).catch(
      async (error: unknown) => {
        // A repeated id posts nothing, but may be answered with an error.
        tolerate('refused', 'unreachable')(error);
        if (!(await http(api(login, `/chat.getMessage?msgId=${id}`), success).catch(() => undefined)))
          throw error;
      },
    );
  },
};
