import type { Version } from '@core/api/projects.routes';
import type { BaseVersion } from '@core/drafts/draft';
import { timelineSchema } from '@core/timeline/timeline.schema';

/** In the API's types a field with a default may be missing; parsing settles that. */
export const parseVersion = ({ id, number, timeline }: Pick<Version, keyof BaseVersion>): BaseVersion => ({
  id,
  number,
  timeline: timelineSchema.parse(timeline),
});
