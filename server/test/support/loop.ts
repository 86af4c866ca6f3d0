import { execa } from 'execa';
import { aText, createProject, exportVersion, saveVersion } from './projects';
import { until } from './until';

export const tokenOf = (url) => url.split('/r/')[1];

/** Gives a name on a link, and returns that reviewer's client with the link's `path`. */
export async function joinLink(client, url, name = 'Rin') {
  const path = `/review/${tokenOf(url)}`;
  const { reviewerToken } = await client.as().post(`${path}/reviewers`, { name });
  return Object.assign(client.as(reviewerToken), { path });
}

export async function finishedSuggestionRun(editor, projectId) {
  const { id } = await editor.post(`/projects/${projectId}/suggestions`);
  return until(async () => {
    const run = await editor.get(`/suggestion-runs/${id}`);
    return run.status !== 'running' && run;
  }, 'the suggestions');
}

/** Starts a round with one approver, and returns that approver's client. */
export async function askForApproval(editor, version) {
  const stages = [{ name: 'Client', rule: 'anyone', approvers: [{ name: 'Client' }] }];
  const plan = await editor.put(`/projects/${version.projectId}/approval-plan`, { stages });
  await editor.post(`/versions/${version.id}/approval`);
  return joinLink(editor, plan.stages[0].approvers[0].url, 'Client');
}

/** Upload, edit, share, comment, suggest, apply, approve and export, through the API alone. */
export async function goRound(editor, video = {}) {
  const { project, asset, version: first } = await createProject(editor, video);
  const shared = await saveVersion(editor, first, { texts: [aText()] });
  const link = await editor.post('/share-links', { projectId: project.id, versionId: shared.id });
  const reviewer = await joinLink(editor, link.url);
  const annotation = {
    strokes: [
      {
        color: '#FF3B30',
        width: 8,
        points: [
          [0.1, 0.8],
          [0.3, 0.9],
        ],
      },
    ],
  };
  const comment = await reviewer.post(`${reviewer.path}/comments`, {
    versionId: shared.id,
    timeMs: 1500,
    text: 'brighter here',
    annotation,
  });
  const run = await finishedSuggestionRun(editor, project.id);
  const [suggestion] = run.suggestions;
  await editor.post(`/suggestions/${suggestion.id}/approve`);
  const applied = await editor.post(`/projects/${project.id}/suggestions/apply`);
  const approver = await askForApproval(editor, applied);
  await approver.post(`${approver.path}/decisions`, { versionId: applied.id, decision: 'approve' });
  const exported = await exportVersion(editor, applied);
  return { project, asset, shared, link, reviewer, comment, run, suggestion, applied, approver, exported };
}

/** Decodes all of an MP4 or a stream's address, and fails on any damage. */
export async function countFrames(source) {
  const isAddress = typeof source === 'string';
  const args = [
    '-v',
    'error',
    '-xerror',
    '-i',
    isAddress ? source : '-',
    '-map',
    '0:v:0',
    '-f',
    'framecrc',
    '-',
  ];
  const { stdout } = await execa('ffmpeg', args, isAddress ? {} : { input: source });
  return stdout.split('\n').filter((line) => line.startsWith('0,')).length;
}
