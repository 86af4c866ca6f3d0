import type { Language } from '@core/languages';
import escapeHtml from 'escape-html';
import { translator } from '../core/i18n';
import { formatMoment } from './formatMoment';
import type { SignOff } from './signOff';

const style = `
  body { max-width: 760px; margin: 0 auto; padding: 24px 15px; color: #333; background: #fff; font: 14px/1.5 system-ui, sans-serif; overflow-wrap: anywhere; line-break: strict }
  :lang(ja) { word-break: auto-phrase }
  h1 { margin: 0 0 15px; font-size: 24px; line-height: 1.3 }
  h2 { margin: 28px 0 4px; font-size: 16px; break-after: avoid }
  p { margin: 4px 0; white-space: pre-wrap }
  small, th { color: #666; font-size: 12px }
  table { width: 100%; border-collapse: collapse; table-layout: fixed }
  th, td { padding: 8px 10px 8px 0; border-bottom: 1px solid #ddd; text-align: left; vertical-align: top }
  th:first-child, td:first-child { width: 32% }
  tr { break-inside: avoid }
  blockquote { margin: 4px 0 0; padding-left: 8px; border-left: 2px solid #ddd; white-space: pre-wrap }
  code { font-size: 12px }
  footer { margin-top: 28px }
  .status { padding: 10px 15px; border: 2px solid; border-radius: 8px; color: #856400; font-size: 16px; font-weight: 700 }
  .status time { display: block; font-size: 14px; font-weight: 400 }
  @media screen and (max-width: 500px) { th:first-child, td:first-child { width: 42% } th:nth-child(3) { width: 20% } }
  .approved { color: #1E7C33 }`;

/** Everything that reaches the page as text goes through here. */
const text = (tag: string, content: string | null | undefined) =>
  content ? `<${tag}>${escapeHtml(content)}</${tag}>` : '';

const table = (headings: string[], rows: string[][]) =>
  `<table>${headings.length > 0 ? `<thead><tr>${headings.map((heading) => text('th', heading)).join('')}</tr></thead>` : ''}` +
  `<tbody>${rows.map((cells) => `<tr>${cells.map((html) => `<td>${html}</td>`).join('')}</tr>`).join('')}</tbody></table>`;

export function signOffPage(signOff: SignOff, language: Language, timeZone: string): string {
  const { forTeam, title, version, status, approvedNumber, stages, entries, exports } = signOff;
  const t = translator(language);
  const words = (key: string, values?: Record<string, unknown>) => t(`approvals:signOff.${key}`, values);
  const when = (moment: Date | string) => formatMoment(new Date(moment), language, timeZone);
  const headings = (...keys: string[]) => keys.map((key) => words(`column.${key}`));

  const skips = stages.filter(({ state }) => state === 'skipped').length;
  const verdictLine =
    status === 'approved' && skips > 0
      ? words('approvedWithSkips', { count: skips })
      : words(`status.${status}`);
  // Only the version's last round counts, and its entries come last.
  const lastEntry = (kind: string, stage: string | null = null) =>
    entries.findLast((entry) => entry.kind === kind && entry.stageName === stage);
  const approval = status === 'approved' ? lastEntry('round_approved') : undefined;
  const stageSections = stages.map(({ name, state, rule, skipReason, people }, index) => {
    const skip = state === 'skipped' ? lastEntry('stage_skipped', name) : undefined;
    const rows = people.map(({ name: person, email, verdict }) => [
      text('div', person) + text('small', email),
      text('strong', words(`decision.${verdict?.decision ?? 'none'}`)) +
        (verdict ? `<div>${text('small', when(verdict.at))}</div>${text('blockquote', verdict.note)}` : ''),
      text('span', verdict && t(`approvals:identifiedBy.${verdict.identifiedBy}`)),
    ]);
    return [
      text('h2', `${index + 1}. ${name} · ${words(`state.${state}`)}`),
      text('small', people.length > 1 ? words(`rule.${rule}`) : ''),
      text('p', skip && `${skip.summary} · ${when(skip.createdAt)}`),
      text('p', skipReason && words('skipReason', { reason: skipReason })),
      rows.length > 0 ? table(headings('person', 'decision', 'identifiedBy'), rows) : '',
    ].join('');
  });
  const fingerprints = [
    [text('div', words('timeline')), text('code', version.timelineHash)],
    ...exports.map(({ resolution, createdAt, sha256 }) => [
      text('div', words('export', { resolution })) + text('small', when(createdAt)),
      text('code', sha256),
    ]),
  ];
  const history = entries.map(({ createdAt, summary, note }) => [
    text('small', when(createdAt)),
    text('div', summary) + text('blockquote', note),
  ]);
  const kind = words(forTeam ? 'teamTitle' : 'title');
  const heading = `${title} · ${words('version', { number: version.number })}`;

  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${text('title', `${kind} · ${heading}`)}
<style>${style}</style>
<main>
${text('small', kind)}
${text('h1', heading)}
<div class="status ${status}">${text('span', verdictLine)}${text('time', approval && when(approval.createdAt))}</div>
${status !== 'approved' && approvedNumber ? text('p', words('approvedVersion', { number: approvedNumber })) : ''}
${stageSections.join('\n')}
${text('h2', words('fingerprints'))}
${table([], fingerprints)}
<p>${text('small', words(exports.length > 0 ? 'howToCheck' : 'noExports'))}</p>
${history.length > 0 ? text('h2', words('history')) + table([], history) : ''}
</main>
<footer>${text('small', words('generated', { date: when(new Date()) }))}</footer>
</html>`;
}
