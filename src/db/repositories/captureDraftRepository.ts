import type { QueryBuilder } from '../database';
import { captureDraftTable } from '../schema';

export async function getCaptureDraft(db: QueryBuilder): Promise<string> {
  const draft = await db.select().from(captureDraftTable).get();
  return draft?.text ?? '';
}

export async function saveCaptureDraft(
  db: QueryBuilder,
  text: string,
): Promise<void> {
  await db.delete(captureDraftTable);
  await db.insert(captureDraftTable).values({ text });
}
