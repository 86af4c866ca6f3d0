export interface PersonalLink {
  linkToken: string;
  reviewerToken: string;
  /** The link's server, where the app opened a link to another than its own. */
  server?: string;
}

/** The arguments that every call on a personal link shares. */
export const linkCall = ({ linkToken, reviewerToken, server }: PersonalLink) => ({
  params: { token: linkToken },
  token: reviewerToken,
  origin: server,
});
