import { expect, test } from 'vitest';
import { nextStepOf } from './nextStep';

const fresh = {
  currentVersionNumber: 2,
  round: null,
  openComments: 0,
  approvedSuggestions: 0,
  activeLinks: 0,
  linksBehind: 0,
};
const round = (status, more = {}) => ({
  status,
  versionNumber: 2,
  isStalled: false,
  awaitsMe: false,
  ...more,
});

test.each([
  ['share', {}],
  ['request_approval', { activeLinks: 1 }],
  ['review_comments', { activeLinks: 1, openComments: 4 }],
  ['apply_suggestions', { openComments: 4, approvedSuggestions: 3 }],
  ['send_version', { activeLinks: 1, linksBehind: 1, openComments: 1 }],
  ['nudge', { round: round('pending'), openComments: 1 }],
  ['decide', { round: round('pending', { awaitsMe: true, versionNumber: 1 }) }],
  ['fix_stage', { round: round('pending', { isStalled: true }) }],
  ['review_comments', { round: round('changes_requested'), openComments: 2 }],
  ['edit', { round: round('changes_requested') }],
  ['next_round', { round: round('changes_requested', { versionNumber: 1 }), openComments: 1 }],
  ['next_round', { round: round('approved', { versionNumber: 1 }) }],
  ['export', { round: round('approved'), openComments: 1, linksBehind: 1 }],
  ['request_approval', { round: round('cancelled') }],
])('%s follows %j', (step, progress) => expect(nextStepOf({ ...fresh, ...progress })).toBe(step));
