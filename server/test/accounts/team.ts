/** Signs a new user in under `name`, and invites them to the project. */
export async function teammate(server, owner, project, name = 'Teammate') {
  const client = await server.signIn();
  client.user = await client.patch('/account', { displayName: name });
  await owner.post(`/projects/${project.id}/invitations`, { email: client.user.email });
  return client;
}

export const memberStage = (name, { user }) => ({
  name,
  rule: 'everyone',
  approvers: [{ name: user.displayName, userId: user.id }],
});
