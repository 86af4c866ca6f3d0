import { stringify } from 'csv-stringify/sync';
import type { Translate } from '../core/i18n';
import type { SignOff } from './signOff';

const columns = [
  'timeUtc',
  'project',
  'version',
  'round',
  'stage',
  'event',
  'summary',
  'person',
  'email',
  'identifiedBy',
  'note',
  'sha256',
] as const;

/** One row for each entry, with the hash of the timeline, then one for each export, with that of its file. */
export function signOffCsv(t: Translate, { forTeam, title, version, entries, exports }: SignOff): string {
  const rows = [
    ...entries.map((entry) => ({
      timeUtc: entry.createdAt.toISOString(),
      round: entry.roundNumber,
      stage: entry.stageName,
      event: t(`approvals:signOff.event.${entry.kind}`),
      summary: entry.summary,
      person: entry.actorName,
      email: entry.email,
      identifiedBy: entry.identifiedBy && t(`approvals:identifiedBy.${entry.identifiedBy}`),
      note: entry.note,
      sha256: entry.timelineHash,
    })),
    ...exports.map(({ createdAt, resolution, sha256 }) => ({
      timeUtc: createdAt.toISOString(),
      event: t('approvals:signOff.event.exported'),
      summary: t('approvals:signOff.export', { resolution }),
      sha256,
    })),
  ];
  return stringify(
    rows.map((row) => ({ ...row, project: title, version: version.number })),
    {
      columns: columns
        .filter((key) => forTeam || key !== 'note')
        .map((key) => ({ key, header: t(`approvals:signOff.column.${key}`) })),
      header: true,
      // Without the mark, Excel reads UTF-8 as the system's legacy encoding.
      bom: true,
      quoted: true,
      escape_formulas: true,
      record_delimiter: 'windows',
    },
  );
}
