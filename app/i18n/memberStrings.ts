import enAuth from './locales/en/auth.json';
import enHome from './locales/en/home.json';
import enVersions from './locales/en/versions.json';
import enEditor from './locales/en/editor.json';
import enFeedback from './locales/en/feedback.json';
import enShare from './locales/en/share.json';
import enApprovals from './locales/en/approvals.json';
import enProject from './locales/en/project.json';
import enSuggestions from './locales/en/suggestions.json';
import enExport from './locales/en/export.json';
import enSpeech from './locales/en/speech.json';
import enAccount from './locales/en/account.json';
import enTeam from './locales/en/team.json';
import enIntegrations from './locales/en/integrations.json';
import enNotifications from './locales/en/notifications.json';
import enTimeline from '../../core/locales/en/timeline.json';
import jaAuth from './locales/ja/auth.json';
import jaHome from './locales/ja/home.json';
import jaVersions from './locales/ja/versions.json';
import jaEditor from './locales/ja/editor.json';
import jaFeedback from './locales/ja/feedback.json';
import jaShare from './locales/ja/share.json';
import jaApprovals from './locales/ja/approvals.json';
import jaProject from './locales/ja/project.json';
import jaSuggestions from './locales/ja/suggestions.json';
import jaExport from './locales/ja/export.json';
import jaSpeech from './locales/ja/speech.json';
import jaAccount from './locales/ja/account.json';
import jaTeam from './locales/ja/team.json';
import jaIntegrations from './locales/ja/integrations.json';
import jaNotifications from './locales/ja/notifications.json';
import jaTimeline from '../../core/locales/ja/timeline.json';

/** What the signed-in app adds to `reviewStrings`. */
export const memberStrings = {
  en: {
    auth: enAuth,
    home: enHome,
    versions: enVersions,
    editor: enEditor,
    feedback: enFeedback,
    share: enShare,
    approvals: enApprovals,
    project: enProject,
    suggestions: enSuggestions,
    export: enExport,
    speech: enSpeech,
    account: enAccount,
    team: enTeam,
    integrations: enIntegrations,
    notifications: enNotifications,
    timeline: enTimeline,
  },
  ja: {
    auth: jaAuth,
    home: jaHome,
    versions: jaVersions,
    editor: jaEditor,
    feedback: jaFeedback,
    share: jaShare,
    approvals: jaApprovals,
    project: jaProject,
    suggestions: jaSuggestions,
    export: jaExport,
    speech: jaSpeech,
    account: jaAccount,
    team: jaTeam,
    integrations: jaIntegrations,
    notifications: jaNotifications,
    timeline: jaTimeline,
  },
};
