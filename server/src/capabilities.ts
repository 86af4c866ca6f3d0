import type { Capability } from './capability';
import { accounts } from './accounts';
import { approvals } from './approvals';
import { chat } from './chat';
import { drafts } from './drafts';
import { mail } from './mail';
import { media } from './media';
import { notifications } from './notifications';
import { projects } from './projects';
import { render } from './render';
import { review } from './review';
import { speech } from './speech';
import { suggestions } from './suggestions';
import { system } from './system';
import { team } from './team';

export const capabilities: Capability[] = [
  system,
  mail,
  accounts,
  projects,
  drafts,
  team,
  media,
  speech,
  render,
  review,
  approvals,
  suggestions,
  chat,
  notifications,
];
