import { eq } from 'drizzle-orm';
import type { LocalDate } from '../../domain/dates/localDate';
import type { Report } from '../../domain/reports/report';
import type { QueryBuilder } from '../database';
import { reportTable } from '../schema';

export function findReport(
  db: QueryBuilder,
  date: LocalDate,
): Promise<Report | undefined> {
  return db.select().from(reportTable).where(eq(reportTable.date, date)).get();
}

export async function replaceReport(
  db: QueryBuilder,
  report: Report,
): Promise<void> {
  await db.delete(reportTable).where(eq(reportTable.date, report.date));
  await db.insert(reportTable).values(report);
}
