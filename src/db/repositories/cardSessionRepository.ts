import { eq } from 'drizzle-orm';
import {
  createCardSession,
  type CardSession,
} from '../../domain/cards/cardSession';
import type { LocalDate } from '../../domain/dates/localDate';
import type { QueryBuilder } from '../database';
import { cardSessionTable } from '../schema';

export async function getCardSession(
  db: QueryBuilder,
  date: LocalDate,
): Promise<CardSession> {
  const session = await db
    .select()
    .from(cardSessionTable)
    .where(eq(cardSessionTable.date, date))
    .get();
  return session ?? createCardSession(date);
}

export async function saveCardSession(
  db: QueryBuilder,
  session: CardSession,
): Promise<void> {
  // API 24 ships SQLite 3.9, which has no UPSERT.
  await db
    .delete(cardSessionTable)
    .where(eq(cardSessionTable.date, session.date));
  await db.insert(cardSessionTable).values(session);
}
