import { createHash, randomUUID } from 'node:crypto';
import Fastify from 'fastify';

/** One local server that answers as Mattermost, Rocket.Chat and Matrix are documented to. */
export async function startChatStandIn() {
  const app = Fastify({ forceCloseConnections: true });
  app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_, text, done) =>
    done(null, Object.fromEntries(new URLSearchParams(text))),
  );
  const chat = {
    url: '',
    host: '',
    posts: [],
    tokens: new Set(['personal-token']),
    refreshes: 0,
    encryptedRooms: new Set(['!secret:test']),
    /** Each function takes over the answer to one attempt to post. `save` stores the post all the same. */
    mishaps: [],
    attempts: [],
    stop: () => app.close(),
  };

  const signedIn = (refusal, handler) => async (request, reply) => {
    const token = request.headers['x-auth-token'] ?? request.headers.authorization?.replace('Bearer ', '');
    return chat.tokens.has(token) ? handler(request, reply) : reply.code(401).send(refusal);
  };

  function receive(reply, post, answer, answerToRepeat = answer) {
    chat.attempts.push(Date.now());
    const isRepeat = post.id && chat.posts.some(({ id }) => id === post.id);
    const save = () => isRepeat || chat.posts.push(post);
    const mishap = chat.mishaps.shift();
    if (mishap) return mishap(reply, save);
    save();
    return (isRepeat ? answerToRepeat : answer)();
  }

  const grants = new Map();
  app.get('/oauth/authorize', ({ query }, reply) => {
    const code = randomUUID();
    grants.set(code, query);
    return reply.redirect(`${query.redirect_uri}?${new URLSearchParams({ code, state: query.state })}`);
  });
  for (const path of ['/oauth/access_token', '/oauth/token'])
    app.post(path, ({ body }, reply) => {
      const key = body.code ?? body.refresh_token;
      const grant = grants.get(key);
      grants.delete(key);
      const challenge = createHash('sha256')
        .update(body.code_verifier ?? '')
        .digest('base64url');
      const proven =
        body.grant_type === 'refresh_token' ||
        (challenge === grant?.code_challenge && body.redirect_uri === grant.redirect_uri);
      if (grant?.client_id !== body.client_id || !proven)
        return reply.code(400).send({ error: 'invalid_grant' });
      if (body.refresh_token) chat.refreshes++;
      const answer = {
        access_token: randomUUID(),
        refresh_token: randomUUID(),
        token_type: 'bearer',
        expires_in: 299,
      };
      chat.tokens.add(answer.access_token);
      grants.set(answer.refresh_token, grant);
      return answer;
    });

  app.post('/hooks/secret-hook', ({ body }, reply) =>
    receive(reply, { channel: 'hook', text: body.text }, () => 'ok'),
  );
  app.post('/hooks/moved', (_, reply) => reply.redirect('/hooks/secret-hook', 307));

  const mattermost = (handler) =>
    signedIn({ id: 'api.context.session_expired.app_error', status_code: 401 }, handler);
  const channel = (id, display_name, fields) => ({
    id,
    display_name,
    type: 'O',
    team_id: 'team',
    delete_at: 0,
    ...fields,
  });
  app.get(
    '/api/v4/users/me',
    mattermost(() => ({ id: 'user', username: 'editor' })),
  );
  app.get(
    '/api/v4/users/me/teams',
    mattermost(() => [{ id: 'team', display_name: 'Studio' }]),
  );
  app.get(
    '/api/v4/users/me/channels',
    mattermost(() => [
      channel('video', 'Video'),
      channel('dm', '', { type: 'D' }),
      channel('old', 'Old', { delete_at: 1 }),
    ]),
  );
  app.post(
    '/api/v4/posts',
    mattermost(({ body }, reply) =>
      receive(reply, { id: body.pending_post_id, channel: body.channel_id, text: body.message }, () =>
        reply.code(201).send({ id: 'post' }),
      ),
    ),
  );

  const rocketRefusal = { status: 'error', message: 'You must be logged in to do this.' };
  const rocket = (handler) =>
    signedIn(rocketRefusal, (request, reply) =>
      request.headers['x-user-id'] === 'user' ? handler(request, reply) : reply.code(401).send(rocketRefusal),
    );
  const room = (name, fields) => ({ _id: name.toLowerCase(), name, t: 'c', ...fields });
  app.get(
    '/oauth/userinfo',
    signedIn(rocketRefusal, () => ({ sub: 'user' })),
  );
  app.get(
    '/api/v1/me',
    rocket(() => ({ _id: 'user', username: 'editor', success: true })),
  );
  app.get(
    '/api/v1/rooms.get',
    rocket(() => ({
      success: true,
      update: [
        room('Video'),
        room('Direct', { t: 'd' }),
        room('News', { ro: true }),
        room('Vault', { encrypted: true }),
        room('Quiet', { muted: ['editor'] }),
      ],
    })),
  );
  app.get(
    '/api/v1/chat.getMessage',
    rocket(({ query }, reply) =>
      chat.posts.some(({ id }) => id === query.msgId)
        ? { success: true }
        : reply.code(400).send({ success: false }),
    ),
  );
  app.post(
    '/api/v1/chat.sendMessage',
    rocket(({ body: { message } }, reply) =>
      receive(
        reply,
        { id: message._id, channel: message.rid, text: message.msg },
        () => ({ success: true, message }),
        () => reply.code(400).send({ success: false, error: 'duplicate key' }),
      ),
    ),
  );

  const matrix = (handler) => signedIn({ errcode: 'M_UNKNOWN_TOKEN' }, handler);
  const v3 = '/_matrix/client/v3';
  app.get('/_matrix/client/v1/auth_metadata', () => ({
    authorization_endpoint: `${chat.url}/oauth/authorize`,
    token_endpoint: `${chat.url}/oauth/token`,
    registration_endpoint: `${chat.url}/oauth/register`,
  }));
  app.post('/oauth/register', (_, reply) => reply.code(201).send({ client_id: randomUUID() }));
  app.get(
    `${v3}/account/whoami`,
    matrix(() => ({ user_id: '@editor:test' })),
  );
  app.get(
    `${v3}/joined_rooms`,
    matrix(() => ({ joined_rooms: ['!video:test', '!secret:test', '!news:test'] })),
  );
  app.get(
    `${v3}/rooms/:room/state/:type/`,
    matrix(({ params: { room, type } }, reply) => {
      const state = {
        'm.room.name': { name: 'Video' },
        'm.room.encryption': chat.encryptedRooms.has(room) && { algorithm: 'm.megolm.v1.aes-sha2' },
        'm.room.power_levels': { events_default: room === '!news:test' ? 50 : 0 },
      };
      return state[type] || reply.code(404).send({ errcode: 'M_NOT_FOUND' });
    }),
  );
  app.put(
    `${v3}/rooms/:room/send/m.room.message/:id`,
    matrix(({ params, body }, reply) =>
      receive(reply, { id: params.id, channel: params.room, text: body.body, body }, () => ({
        event_id: '$event',
      })),
    ),
  );

  chat.url = await app.listen({ port: 0, host: '127.0.0.1' });
  chat.host = new URL(chat.url).host;
  return chat;
}
