import { and, count, eq, isNotNull } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import type { Database } from '../../db/database.js';
import { examples, exampleWords, words } from '../../db/schema/dictionary.js';

function formatCoverage(label: string, rows: { exampleCount: number }[]): string {
  const formatShare = (minimumCount: number): string => {
    const coveredCount = rows.filter((row) => row.exampleCount >= minimumCount).length;
    return `${((100 * coveredCount) / rows.length).toFixed(1)}%`;
  };
  return `${label} (${rows.length} words): ${formatShare(1)} have at least 1 example, ${formatShare(3)} at least 3`;
}

/** Returns one line per HSK level and one for all levels. Hidden examples do not count. */
export async function describeHskCoverage(database: Database): Promise<string[]> {
  const rows = await database
    .select({ hskLevel: words.hskLevel, exampleCount: count(examples.id) })
    .from(words)
    .leftJoin(exampleWords, eq(exampleWords.wordId, words.id))
    .leftJoin(examples, and(eq(examples.id, exampleWords.exampleId), eq(examples.isHidden, false)))
    .where(isNotNull(words.hskLevel))
    .groupBy(words.id)
    .orderBy(words.hskLevel);
  const levelLines = Object.entries(groupBy(rows, (row) => `HSK ${row.hskLevel}`)).map(([label, levelRows]) =>
    formatCoverage(label, levelRows),
  );
  return [...levelLines, formatCoverage('All HSK levels', rows)];
}
