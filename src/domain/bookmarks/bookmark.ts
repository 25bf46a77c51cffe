import type { Timestamp } from '../dates/localDate';

export const MAX_BOOKMARK_FIELD_LENGTH = 500;

export interface BookmarkFields {
  doneSoFar: string;
  nextStep: string;
}

export interface Bookmark extends BookmarkFields {
  id: string;
  taskId: string;
  updatedAt: Timestamp;
}
