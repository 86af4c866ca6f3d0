import { randomUUID } from 'node:crypto';
import { routes } from '@core/api/routes';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { goRound, joinLink, tokenOf } from '../support/loop';
import { useServer } from '../support/useServer';
import { nearlyValid, validValue } from './generatedValues';

const server = useServer({ LOG_LEVEL: 'debug' });
let operations, owner, member, removed, stranger, made, ids;

async function addMember(projectId) {
  const client = await server.signIn();
  await server.sql(`insert into project_members (project_id, user_id, role) values ($1, $2, 'member')`, [
    projectId,
    client.user.id,
  ]);
  return client;
}

beforeAll(async () => {
  const { paths } = await server.anonymous.get('/openapi.json');
  operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
      method: method.toUpperCase(),
      path,
      access: operation['x-access'],
      query: (operation.parameters ?? []).filter((parameter) => parameter.in === 'query'),
      body: operation.requestBody?.content['application/json']?.schema,
    })),
  );
  [owner, stranger] = [await server.signIn(), await server.signIn()];
  made = await goRound(owner);
  [member, removed] = [await addMember(made.project.id), await addMember(made.project.id)];
  await server.sql('delete from project_members where user_id = $1', [removed.user.id]);
  ids = {
    project: made.project.id,
    version: made.shared.id,
    asset: made.asset.id,
    comment: made.comment.id,
    shareLink: made.link.id,
    suggestion: made.suggestion.id,
    suggestionRun: made.run.id,
    export: made.exported.job.id,
  };
});

const idFor = (field) =>
  ids[field.replace(/^base(.)/, (_, letter) => letter.toLowerCase()).replace(/Id$/, '')] ?? randomUUID();

function ask(client, { method, path, access, query, body }, given = {}) {
  const subject = access.member ?? (path.startsWith('/media/') ? 'asset' : '');
  const filled = path.replace(
    /{(\w+)}/g,
    (_, name) =>
      given[name] ?? (name === 'token' ? tokenOf(made.link.url) : idFor(name === 'id' ? subject : name)),
  );
  const values =
    given.query ??
    query
      .filter(({ required }) => required)
      .map(({ name, schema }) => [name, validValue(schema, idFor, name)]);
  return client.call(
    method,
    `${filled}?${new URLSearchParams(values)}`,
    'body' in given ? given.body : body && validValue(body, idFor),
  );
}

async function expectStatus(chosen, client, statuses, given?) {
  expect(chosen.length).toBeGreaterThan(0);
  for (const operation of chosen)
    expect.soft(statuses, operation.name).toContain((await ask(client, operation, given)).status);
}

const withAccess = (...kinds) =>
  operations.filter(({ access }) => kinds.some((kind) => access === kind || Object.hasOwn(access, kind)));

test('every route is served, documented and has a stated rule', () => {
  expect(operations.map(({ name }) => name).sort()).toEqual(Object.keys(routes).sort());
  for (const { name, access } of operations) expect(access, name).toEqual(routes[name].access);
});

test('only sign-in and addresses with a secret of their own are public', () => {
  for (const { name } of withAccess('public'))
    expect.soft(name).toMatch(/^\w+ \/(health$|auth\/|review-mail\/:key|fonts\/)/);
});

test("nobody without an account, a reviewer included, gets into an account's routes", async () => {
  for (const client of [server.anonymous, made.reviewer])
    await expectStatus(withAccess('user', 'member'), client, [401]);
});

test('strangers and removed members find nothing of a project', async () => {
  const ofProject = [
    ...withAccess('member'),
    ...withAccess('user').filter(({ path }) => path.startsWith('/media/')),
  ];
  for (const client of [stranger, removed]) await expectStatus(ofProject, client, [404]);
});

test("members read everything, and cannot do the owner's part", async () => {
  const readable = withAccess('member').filter(
    ({ method, access }) => method === 'GET' && ids[access.member],
  );
  // 409: allowed, with nothing to show yet.
  await expectStatus(readable, member, [200, 409]);
  await expectStatus(
    withAccess('member').filter(({ access }) => access.role === 'owner'),
    member,
    [403],
  );
});

test("a link's routes need that link's own reviewer, and end with the link", async () => {
  const other = await owner.post('/share-links', { projectId: ids.project, versionId: ids.version });
  const otherReviewer = await joinLink(owner, other.url);
  for (const client of [server.anonymous, owner, otherReviewer])
    await expectStatus(withAccess('reviewer'), client, [401]);
  await owner.delete(`/share-links/${other.id}`);
  for (const token of [tokenOf(other.url), 'unknown'])
    await expectStatus(withAccess('link', 'reviewer'), otherReviewer, [410], { token });
});

test('a media address that the server did not sign opens nothing', async () => {
  const signed = made.shared.streamUrl.split('/').at(-2);
  await expectStatus(withAccess('ticket'), owner, [404], { ticket: `${signed.slice(0, -2)}xx` });
});

test('generated bad bodies and queries never give a 500', async () => {
  // Deleting comes last, so that the other routes still find their things.
  const ordered = operations
    .filter(({ body, query }) => body || query.length > 0)
    .sort((a, b) => (a.method === 'DELETE') - (b.method === 'DELETE'));
  const signed = made.shared.streamUrl.split('/').at(-2);
  for (const operation of ordered) {
    const query = fc.tuple(
      ...operation.query.map(({ name, schema }) =>
        nearlyValid(schema, idFor, name).map((value) => [name, String(value)]),
      ),
    );
    const body = operation.body ? nearlyValid(operation.body, idFor) : fc.constant(undefined);
    const client = operation.access === 'reviewer' ? made.reviewer : owner;
    for (const given of fc.sample(fc.record({ query, body }), { seed: 1, numRuns: 30 })) {
      const { status } = await ask(client, operation, { ...given, ticket: signed });
      expect.soft(status, `${operation.name} ${JSON.stringify(given).slice(0, 600)}`).not.toBe(500);
    }
  }
}, 600_000);

test('a body past the limit is refused', async () => {
  const { status, body } = await stranger.call('POST', '/projects', { title: 'x'.repeat(2.1 * 1024 ** 2) });
  expect([status, body.error.code]).toEqual([413, 'request_too_large']);
});

test('after all of this the log holds no token', () => {
  expect(server.output).toContain('/review/:token');
  for (const secret of [
    owner.token,
    made.reviewer.token,
    tokenOf(made.link.url),
    made.shared.streamUrl.split('/').at(-2),
  ])
    expect(server.output).not.toContain(secret);
});
