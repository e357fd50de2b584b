import { desc, eq } from 'drizzle-orm';

import type { City } from '../domain/location';
import type { Instant } from '../domain/time/instant';
import type { AnalysisRangeDays, AnalysisResult } from '../domain/timing/analysis';
import type { Category } from '../domain/timing/category';
import type { HourRange, HoursOption } from '../domain/timing/hour-range';
import type { Database } from './database';
import { analysesTable } from './schema';
import { upsertRows } from './upsert';

/** A snapshot of a question and its result. It is never edited or recomputed. */
export interface SavedAnalysis {
  id: string;
  question: string;
  category: Category;
  rangeDays: AnalysisRangeDays;
  hoursOption: HoursOption;
  /** The range that hoursOption resolved to at createdAt. */
  hours: HourRange;
  city: City;
  result: AnalysisResult;
  createdAt: Instant;
}

export function getAnalysis(database: Database, id: string): SavedAnalysis | null {
  return database.select().from(analysesTable).where(eq(analysesTable.id, id)).get() ?? null;
}

export function saveAnalysis(database: Database, analysis: SavedAnalysis): void {
  saveAnalyses(database, [analysis]);
}

export function saveAnalyses(database: Database, analyses: SavedAnalysis[]): void {
  upsertRows(database, analysesTable, analysesTable.id, analyses);
}

export function deleteAnalysis(database: Database, id: string): void {
  database.delete(analysesTable).where(eq(analysesTable.id, id)).run();
}

/** Returns the analyses, newest first. */
export function listAnalyses(database: Database, limit: number): SavedAnalysis[] {
  return database
    .select()
    .from(analysesTable)
    .orderBy(desc(analysesTable.createdAt))
    .limit(limit)
    .all();
}
