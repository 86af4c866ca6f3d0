import type { Comment } from '../review/comment.schema';

/** Events that people are told about, by notification or in chat. */
export const announcedEvents = [
  'comment.created',
  'revision.completed',
  'review.finished',
  'approval.requested',
  'approval.decided',
  'approval.stage_opened',
  'approval.approved',
  'approval.changes_requested',
] as const;
export type AnnouncedEvent = (typeof announcedEvents)[number];

/** Events that only keep open screens current. */
type QuietEvent =
  | 'project.created'
  | 'project.updated'
  | 'comment.updated'
  | 'link.updated'
  | 'approval.updated'
  | 'suggestion.updated'
  | 'export.updated'
  | 'media.updated'
  | 'speech.updated'
  | 'integration.updated';

/** What the socket sends to a project's members. */
export interface ProjectEvent {
  type: AnnouncedEvent | QuietEvent;
  projectId: string;
  projectTitle: string;
  versionId?: string;
  versionNumber?: number;
  /** The comment, export, asset or run that the event is about. */
  itemId?: string;
  actorName?: string;
  actorUserId?: string;
  /** The start of a comment or a note, or a stage's name. */
  text?: string;
  timeMs?: number;
  count?: number;
  decision?: 'approve' | 'request_changes';
}

/** The first message on `/socket`: a session token, or a review link's token and, once they have one, the reviewer's. */
export type SocketHello = { token: string } | { linkToken: string; reviewerToken?: string };

/** One thread as the link's comment list now gives it to this reviewer. */
export interface ThreadMessage {
  type: 'review.thread';
  /** The link's newest version, which `shown` refers to. */
  versionId: string;
  threadId: string;
  comments: Comment[];
}

/**
 * `ready` follows the hello. `account.updated` means that the user's list of projects or settings changed.
 * Reviewers get `review.thread`, or else `review.updated`, which carries nothing: they then ask the API what they may see.
 */
export type SocketMessage =
  ProjectEvent | ThreadMessage | { type: 'ready' | 'pong' | 'account.updated' | 'review.updated' };

/** After these the client must not reconnect. */
export const socketCloseCodes = { signedOut: 4401, linkInactive: 4410 } as const;
