import type { Intent } from '../intent';
import { fold } from '../words/terms';

/** The folded words in which an intent's amount or time may stand. */
export const wordsOf = ({ said, aside }: Intent): string => fold(aside ? `${aside}, ${said}` : said);
