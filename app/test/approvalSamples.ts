export const project = {
  id: 'p1',
  title: 'Autumn menu',
  currentVersionId: 'v2',
  currentVersionNumber: 2,
  role: 'owner',
  unreadCount: 0,
  updatedAt: '2026-01-01T00:00:00.000Z',
};

export const approver = (name, more = {}) => ({
  id: name,
  name,
  email: null,
  userId: null,
  url: `https://server.test/r/${name}`,
  isAwaited: false,
  hasOpened: false,
  watchedFraction: 0,
  nudgedAt: null,
  verdict: null,
  ...more,
});

export const stage = (name, state, approvers) => ({
  id: name,
  name,
  state,
  approvers,
  rule: 'everyone',
  requiresCode: false,
  message: '',
  dueAt: null,
  isStalled: false,
  skipReason: null,
});

export const noApproval = { plan: { stages: [], allowDownload: false }, round: null, versions: [] };

export const approvalWith = (status, stages, versionNumber = 2) => ({
  plan: { stages, allowDownload: false },
  round: { id: 'r1', number: 1, versionId: `v${versionNumber}`, versionNumber, status, stages },
  versions: [{ id: `v${versionNumber}`, number: versionNumber, status }],
});
