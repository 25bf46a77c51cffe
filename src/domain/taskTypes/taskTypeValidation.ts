import { getLengthError, normalizeTitle } from '../tasks/taskValidation';
import { normalizeForSearch } from '../text/text';
import type { TaskType } from './taskType';

const MAX_TYPE_NAME_LENGTH = 24;

/** `otherTypes` excludes the type that is being renamed. */
export function getTypeNameError(
  name: string,
  otherTypes: TaskType[],
): string | null {
  const normalizedName = normalizeTitle(name);
  if (normalizedName === '') {
    return 'Give it a name.';
  }
  const existingType = otherTypes.find(
    taskType =>
      normalizeForSearch(taskType.name) === normalizeForSearch(normalizedName),
  );
  return existingType
    ? `You already have “${existingType.name}”.`
    : getLengthError(normalizedName, MAX_TYPE_NAME_LENGTH);
}
