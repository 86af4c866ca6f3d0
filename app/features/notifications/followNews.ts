import { StackActions } from '@react-navigation/native';
import { AppState } from 'react-native';
import { showToast } from '@components/toast';
import { excerpt } from '@core/changes/change';
import { removeStoredUnder } from '@data/deviceStorage';
import { api } from '@features/api/api';
import { onSignOut } from '@features/auth/session';
import { navigationRef } from '@features/routing/navigationRef';
import { i18n } from '@i18n/i18n';
import { startBackgroundDelivery, stopBackgroundDelivery } from './backgroundDelivery';
import { toldPrefix } from './collectNotices';
import type { Notice, PushGateway } from './notice.types';
import { systemNotices } from './systemNotices';

const toastLength = 110;

// Whatever fails here, the badges and the mail still tell the user.
const attempt = (work: Promise<unknown>) => void work.catch(() => undefined);

const markSeen = ({ ids }: Notice) => attempt(api('POST /notifications/seen', { body: { ids } }));

function openItem({ projectId, commentId }: Notice): void {
  const action = commentId
    ? StackActions.push('Feedback', { projectId, commentId })
    : StackActions.push('Project', { projectId });
  if (navigationRef.isReady()) return navigationRef.dispatch(action);
  const stopWaiting = navigationRef.addListener('ready', () => {
    stopWaiting();
    navigationRef.dispatch(action);
  });
}

/** The name of the screen in front, if it is about the notice's project. */
function screenOf({ projectId }: Notice): string | undefined {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return route?.params && 'projectId' in route.params && route.params.projectId === projectId
    ? route.name
    : undefined;
}

const isAlreadyOnScreen = (notice: Notice) => !!notice.commentId && screenOf(notice) === 'Feedback';

function toast(notices: Notice[]): void {
  const [notice] = notices;
  if (!notice) return;
  if (notices.length > 1)
    return showToast(i18n.t('notifications:inProjects', { count: notices.length }), { waits: true });
  const words = screenOf(notice) ? notice.body : `${excerpt(notice.title)} · ${notice.body}`;
  showToast(excerpt(words, toastLength), {
    waits: true,
    action: { label: i18n.t('notifications:show'), onPress: () => openItem(notice) },
  });
}

/** Shows the user's news until the returned function is called. Only what they were there to see counts as seen. */
export function followNews(gateway: PushGateway, userId: string): () => void {
  const waiting = new Map<string, Notice>();

  function showInApp() {
    if (AppState.currentState === 'background') return;
    const notices = [...waiting.values()];
    waiting.clear();
    toast(notices.filter((notice) => !isAlreadyOnScreen(notice)));
    notices.forEach(markSeen);
  }

  const appState = AppState.addEventListener('change', showInApp);
  const stops = [
    () => appState.remove(),
    gateway.onNotification((notice) => {
      attempt(systemNotices.show(notice));
      waiting.set(notice.projectId, notice);
      // Notices that arrive together share one toast.
      queueMicrotask(showInApp);
    }),
    systemNotices.onTap((notice) => {
      waiting.delete(notice.projectId);
      markSeen(notice);
      openItem(notice);
    }),
    gateway.register(userId),
    onSignOut(() =>
      Promise.all([stopBackgroundDelivery(), systemNotices.dismissAll(), removeStoredUnder(toldPrefix)]),
    ),
  ];
  attempt(startBackgroundDelivery());
  return () => stops.forEach((stop) => stop());
}
