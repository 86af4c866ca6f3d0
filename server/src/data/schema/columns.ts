import { timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Milliseconds, as in JavaScript, so that a moment read back compares equal. */
export const moment = () => timestamp({ withTimezone: true, precision: 3 });

export const momentNow = () => moment().notNull().defaultNow();
