import { customType, datetime, type MySqlDateTimeBuilderInitial } from 'drizzle-orm/mysql-core';

// The character set is declared per column because a server may default to utf8mb3, which rejects 𠮷.
// The binary collation keeps mā and mǎ distinct.
const ENCODING = 'CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin';

/** Indexable text of at most `length` code points. */
export const keyText = customType<{ data: string; config: { length: number }; configRequired: true }>({
  dataType: ({ length }) => `varchar(${length}) ${ENCODING}`,
});

/** Unindexed text of at most 16 MB. */
export const freeText = customType<{ data: string }>({ dataType: () => `mediumtext ${ENCODING}` });

/** A value that passes `idSchema`. */
export const identifier = customType<{ data: string }>({
  dataType: () => 'varchar(64) CHARACTER SET ascii COLLATE ascii_bin',
});

/** A UTC instant with millisecond precision. */
export function instant(): MySqlDateTimeBuilderInitial<''> {
  return datetime({ fsp: 3, mode: 'date' });
}
