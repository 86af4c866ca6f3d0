export async function addToTeam(owner, project, client) {
  const { invitations } = await owner.post(`/projects/${project.id}/invitations`, {
    email: client.user.email,
  });
  const { id } = invitations.find(({ email }) => email === client.user.email);
  await client.post(`/account/invitations/${id}/accept`);
}

/** Signs a new user in under `name`, as a member of the project. */
export async function teammate(server, owner, project, name = 'Teammate') {
  const client = await server.signIn();
  client.user = await client.patch('/account', { displayName: name });
  await addToTeam(owner, project, client);
  return client;
}

export const memberStage = (name, { user }) => ({
  name,
  rule: 'everyone',
  approvers: [{ name: user.displayName, userId: user.id }],
});
