import { randomUUID } from 'node:crypto';
import { Client } from '../support/client';
import { createProject } from '../support/projects';
import { until } from '../support/until';

export const addressOf = (name) => `${name.toLowerCase()}-${randomUUID().slice(0, 8)}@example.com`;

export const stage = (name, people, more = {}) => ({
  name,
  rule: 'everyone',
  approvers: people.map((person) => (typeof person === 'string' ? { name: person } : person)),
  ...more,
});

/** Opens an approver's link and gives a name, as the Review page does. */
export async function visit(server, approver, name = approver.name) {
  const token = approver.url.split('/').at(-1);
  const path = `/review/${token}`;
  const { reviewerToken } = await server.anonymous.post(`${path}/reviewers`, { name });
  const client = new Client(server.url, reviewerToken);
  const decide = (version, decision, note?) =>
    client.call('POST', `${path}/decisions`, { versionId: version.id, decision, note });
  return {
    ...approver,
    token,
    path,
    client,
    approve: (version, note?) => decide(version, 'approve', note),
    reject: (version, note?) => decide(version, 'request_changes', note),
    withdraw: (version) => client.call('POST', `${path}/decisions/withdraw`, { versionId: version.id }),
    comment: (version, text) => client.post(`${path}/comments`, { versionId: version.id, timeMs: 250, text }),
    request: async () => (await client.get(`${path}/approval`)).request,
    versionNumbers: async () => (await client.get(path)).versions.map(({ number }) => number),
  };
}

/** A project with this plan and, unless `start` is off, a round on version 1. Approvers are in `people`, by name. */
export async function inReview(server, editor, stages, { start = true, title = undefined, ...options } = {}) {
  const { project, version } = await createProject(editor, { title, seconds: 0.5 });
  const setPlan = (newStages) =>
    editor.put(`/projects/${project.id}/approval-plan`, { stages: newStages, ...options });
  const plan = await setPlan(stages);
  if (start) await editor.post(`/versions/${version.id}/approval`);
  const people = {};
  for (const approver of plan.stages.flatMap(({ approvers }) => approvers))
    people[approver.name] = await visit(server, approver);
  const history = async () =>
    (await editor.get(`/projects/${project.id}/approval-history`)).items.toReversed();
  return {
    project,
    version,
    plan,
    people,
    setPlan,
    history,
    count: async (kind) => (await history()).filter((entry) => entry.kind === kind).length,
    statusOf: async ({ id } = version) => (await editor.get(`/versions/${id}/approval`)).status,
    request: ({ id }) => editor.call('POST', `/versions/${id}/approval`),
  };
}

export const addMember = (server, project, { user }) =>
  server.sql(`insert into project_members (project_id, user_id, role) values ($1, $2, 'member')`, [
    project.id,
    user.id,
  ]);

export const refusalOf = ({ status, body }) => [status, body.error?.code];

/** Waits for the approval flow's own jobs, and not for rendering. */
export const mailSettled = (server) =>
  until(async () => {
    const busy = await server.sql(
      `select id from pgboss.job where name in ('approver-mail', 'approval-reminder', 'mail')
       and (state = 'active' or (state < 'active' and start_after <= now()))`,
    );
    return busy.length === 0;
  }, 'the mail');
