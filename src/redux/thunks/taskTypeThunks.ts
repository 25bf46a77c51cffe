import {
  deleteTaskTypeRow,
  insertTaskType,
  updateTaskTypeName,
} from '../../db/repositories/taskTypeRepository';
import { normalizeTitle } from '../../domain/tasks/taskValidation';
import type { AppThunk } from '../store';
import { runTransaction } from './runTransaction';

/** Adds a type when `typeId` is undefined. */
export function saveTaskType(
  typeId: string | undefined,
  name: string,
): AppThunk {
  const normalizedName = normalizeTitle(name);
  return runTransaction(({ db, generateId }) =>
    typeId
      ? updateTaskTypeName(db, typeId, normalizedName)
      : insertTaskType(db, {
          id: generateId(),
          name: normalizedName,
          isDefault: false,
        }),
  );
}

export function deleteTaskType(typeId: string): AppThunk {
  return runTransaction(({ db }) => deleteTaskTypeRow(db, typeId));
}
