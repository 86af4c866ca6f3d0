import { describeChange, type TimelineChange } from '@core/changes/change';
import { i18n } from './i18n';

export const changeText = (change: TimelineChange): string =>
  describeChange(change, i18n.t as Parameters<typeof describeChange>[1]);
