import type { Notice, SystemNotices } from './notice.types';

const tapHandlers = new Set<(notice: Notice) => void>();
const showing = new Map<string, Notification>();

// Plain-HTTP pages and Safari on phones have no notifications.
const browserPermission = () => ('Notification' in window ? Notification.permission : 'denied');

export const systemNotices: SystemNotices = {
  async permission() {
    const permission = browserPermission();
    return permission === 'default' ? 'askable' : permission;
  },

  async askPermission() {
    await Notification.requestPermission();
  },

  async show(notice) {
    if (browserPermission() !== 'granted') return;
    const { projectId, title, body } = notice;
    const shown = new Notification(title, { body, tag: projectId, silent: document.hasFocus() });
    shown.onclick = () => {
      window.focus();
      shown.close();
      tapHandlers.forEach((handler) => handler(notice));
    };
    showing.set(projectId, shown);
  },

  onTap(handler) {
    tapHandlers.add(handler);
    return () => void tapHandlers.delete(handler);
  },

  async dismissAll() {
    showing.forEach((shown) => shown.close());
    showing.clear();
  },
};
