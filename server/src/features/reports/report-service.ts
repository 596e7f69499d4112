import { randomUUID } from 'node:crypto';

import { desc, eq, lt } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { createRateLimiter } from '../../db/rate-limiter.js';
import { reports } from '../../db/schema/reports.js';
import { songs } from '../../db/schema/songs.js';
import type { UserRow } from '../../db/schema/users.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import type { Page } from '../../http/common-schemas.js';
import { loadPage } from '../../http/load-page.js';
import type { GrammarService } from '../grammar/grammar-service.js';
import type { LyricLine } from '../songs/song-schemas.js';
import type { SongService } from '../songs/song-service.js';
import type { TutorService } from '../tutor/tutor-service.js';
import type { NewReport, Report } from './report-schemas.js';

const PAGE_SIZE = 50;
const REPORT_LIMIT = { name: 'reports', maxCount: 30, windowSeconds: 3600 };

export interface ReportService {
  createReport(user: UserRow, report: NewReport): Promise<void>;
  listReports(cursor: string | undefined): Promise<Page<Report>>;
  resolveReport(reportId: string): Promise<void>;
}

interface ReportServiceOptions extends Pick<Dependencies, 'database' | 'getCurrentTime'> {
  songService: SongService;
  grammarService: GrammarService;
  tutorService: TutorService;
}

export function createReportService({
  database,
  getCurrentTime,
  songService,
  grammarService,
  tutorService,
}: ReportServiceOptions): ReportService {
  const reportLimiter = createRateLimiter(database, REPORT_LIMIT);

  async function describeSubject(
    user: UserRow,
    line: LyricLine,
    { kind, language, wordId, messageId }: NewReport,
  ): Promise<string | null> {
    if (kind === 'tutor_answer') {
      if (!messageId)
        throw new ApiError('invalid_request', 'body.messageId is required when kind is "tutor_answer"');

      const exchange = await tutorService.findExchange(user, messageId);
      if (exchange?.lineId !== line.id) {
        throw new ApiError(
          'not_found',
          `The user has no tutor message with messageId "${messageId}" on line "${line.id}"`,
        );
      }
      return exchange.answer;
    }
    if (kind === 'grammar') {
      const breakdown = await grammarService.findCachedBreakdown({ lineId: line.id, language });
      if (!breakdown) return null;
      const parts = breakdown.parts.map(({ segment, role, gloss }) => `${segment}: ${gloss} (${role})`);
      const examples = breakdown.reuse.map(({ hanzi, translation }) => `${hanzi} ${translation}`);
      return [breakdown.pattern, breakdown.summary, ...parts, ...examples].join('\n');
    }
    const token = line.tokens.find((candidate) => candidate.wordId === wordId);
    return token ? `${token.text} ${token.pinyin}` : null;
  }

  return {
    async createReport(user, report) {
      const { song, line } = await songService.getLineInSong(report.lineId);
      const subject = await describeSubject(user, line, report);
      await reportLimiter.consumeUse(user.id);
      await database.insert(reports).values({
        id: randomUUID(),
        userId: user.id,
        kind: report.kind,
        language: report.language,
        songId: song.id,
        lineId: line.id,
        lineHanzi: line.hanzi,
        subject,
        note: report.note ?? '',
        createdAt: getCurrentTime(),
      });
    },

    async listReports(cursor) {
      const { items, nextCursor } = await loadPage(
        PAGE_SIZE,
        (limit) =>
          database
            .select({ report: reports, songTitle: songs.titleHanzi })
            .from(reports)
            .innerJoin(songs, eq(songs.id, reports.songId))
            .where(cursor ? lt(reports.sequence, Number(cursor)) : undefined)
            .orderBy(desc(reports.sequence))
            .limit(limit),
        ({ report }) => report.sequence,
      );
      return {
        items: items.map(({ report, songTitle }) => ({
          ...omit(report, ['sequence', 'userId']),
          songTitle,
          createdAt: report.createdAt.toISOString(),
        })),
        nextCursor,
      };
    },

    async resolveReport(reportId) {
      const [report] = await database.select().from(reports).where(eq(reports.id, reportId));
      if (!report) throw new ApiError('not_found', `No open report has id "${reportId}"`);

      // A breakdown cannot be edited, so the remedy is that the next learner gets a new one.
      if (report.kind === 'grammar') await grammarService.discardBreakdown(report);
      await database.delete(reports).where(eq(reports.id, reportId));
    },
  };
}
