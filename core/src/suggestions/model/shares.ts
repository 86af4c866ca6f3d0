import { editLabels, noEditLabels } from '../labels';
import type { Shares } from './models.types';

export const shareOf = (shares: Shares, fits: (label: string) => boolean): number =>
  Object.entries(shares).reduce((sum, [label, share]) => sum + (fits(label) ? share : 0), 0);

export const noEditShare = (shares: Shares): number =>
  shareOf(shares, (label) => noEditLabels.includes(label));

export const rankedEdits = (shares: Shares) =>
  editLabels.map((label) => ({ label, share: shares[label] ?? 0 })).sort((a, b) => b.share - a.share);

export const likeliest = (shares: Shares) => rankedEdits(shares)[0] ?? { label: '', share: 0 };

export function reweighed(shares: Shares, factorOf: (label: string) => number): Shares {
  const weighed = Object.entries(shares).map(([label, share]) => [label, share * factorOf(label)] as const);
  const total = weighed.reduce((sum, [, weight]) => sum + weight, 0);
  return Object.fromEntries(weighed.map(([label, weight]) => [label, weight / total]));
}
