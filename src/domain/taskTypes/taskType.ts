export interface TaskType {
  id: string;
  name: string;
  isDefault: boolean;
}

/** The rows that migration 0001 inserts. */
export const DEFAULT_TYPE_IDS = {
  Chores: '00000000-0000-4000-8000-000000000001',
  Work: '00000000-0000-4000-8000-000000000002',
  Contact: '00000000-0000-4000-8000-000000000003',
  Errands: '00000000-0000-4000-8000-000000000004',
  Other: '00000000-0000-4000-8000-000000000005',
};

export type DefaultTypeName = keyof typeof DEFAULT_TYPE_IDS;

const OTHER_TYPE: TaskType = {
  id: DEFAULT_TYPE_IDS.Other,
  name: 'Other',
  isDefault: true,
};

/** The id of a deleted type resolves to Other. */
export function getTaskType(taskTypes: TaskType[], typeId: string): TaskType {
  return taskTypes.find(taskType => taskType.id === typeId) ?? OTHER_TYPE;
}
