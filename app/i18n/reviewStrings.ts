import enCommon from './locales/en/common.json';
import enPlayer from './locales/en/player.json';
import enReview from './locales/en/review.json';
import enDecision from './locales/en/decision.json';
import enChanges from '../../core/locales/en/changes.json';
import jaCommon from './locales/ja/common.json';
import jaPlayer from './locales/ja/player.json';
import jaReview from './locales/ja/review.json';
import jaDecision from './locales/ja/decision.json';
import jaChanges from '../../core/locales/ja/changes.json';

/** All that the Review page loads. */
export const reviewStrings = {
  en: {
    common: enCommon,
    player: enPlayer,
    review: enReview,
    decision: enDecision,
    changes: enChanges,
  },
  ja: {
    common: jaCommon,
    player: jaPlayer,
    review: jaReview,
    decision: jaDecision,
    changes: jaChanges,
  },
};
