/** What is new in one project. A later notice for that project takes its place. */
export interface Notice {
  projectId: string;
  title: string;
  body: string;
  /** Set when the news is all comments: the first of them. */
  commentId?: string;
  /** The server's notifications that it stands for. */
  ids: string[];
}

export type NoticePermission = 'granted' | 'askable' | 'denied';

/** The device's own notifications. */
export interface SystemNotices {
  permission(): Promise<NoticePermission>;
  askPermission(): Promise<void>;
  /** Does nothing without permission. */
  show(notice: Notice): Promise<void>;
  /** Returns the function that stops listening. */
  onTap(handler: (notice: Notice) => void): () => void;
  dismissAll(): Promise<void>;
}

/** A push vendor's version would replace `localPushGateway`. */
export interface PushGateway {
  /** Starts delivery to this device, and stores its token. Returns the function that stops delivery. */
  register(userId: string): () => void;
  /** Returns the function that stops listening. */
  onNotification(handler: (notice: Notice) => void): () => void;
}
