import { z } from 'zod';
import { bearer, type ChatLogin, type ChatProtocol } from './chatProtocol';
import { startWithRegisteredApp } from './registeredApp';

const api = (login: ChatLogin, path: string) => ({
  url: `${login.serverUrl}/api/v4${path}`,
  headers: bearer(login),
});

const named = z.object({ id: z.string(), display_name: z.string() });
const channelList = z.array(named.extend({ type: z.string(), team_id: z.string(), delete_at: z.number() }));

export const mattermost: ChatProtocol = {
  markdown: true,
  startOAuth: startWithRegisteredApp('/oauth/access_token'),

  async whoAmI(http, login) {
    const { id, username } = await http(
      api(login, '/users/me'),
      z.object({ id: z.string(), username: z.string() }),
    );
    return { id, name: username };
  },

  async channels(http, login) {
    const channels = await http(api(login, '/users/me/channels'), channelList);
    const teams = await http(api(login, '/users/me/teams'), z.array(named));
    // Every team has a Town Square.
    const teamOf = (teamId: string) =>
      teams.length > 1 ? teams.find(({ id }) => id === teamId)?.display_name : undefined;
    return channels
      .filter(({ type, delete_at }) => (type === 'O' || type === 'P') && delete_at === 0)
      .map(({ id, display_name, team_id }) => ({
        id,
        name: [teamOf(team_id), display_name].filter(Boolean).join(' · '),
      }));
  },

  post: (http, login, { id, channelId, text }) =>
    http(
      {
        ...api(login, '/posts'),
        method: 'POST',
        body: { channel_id: channelId, message: text, pending_post_id: id },
      },
      z.object({ id: z.string() }),
    ),
};
