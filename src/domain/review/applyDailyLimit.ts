import type { ProfileAnswers } from '../profile/profile';
import { BUCKETS, type Bucket, type Task } from '../tasks/task';
import type { DuplicateFinder } from './duplicates';
import type { Proposal } from './proposal';

interface DailyLimitContext {
  limit: ProfileAnswers['dailyTaskLimit'];
  openTasks: Task[];
  findDuplicate: DuplicateFinder;
}

/**
 * Moves undated proposals past `limit` to Tomorrow, then to Set aside.
 * Open tasks and dated proposals are counted first.
 */
export function applyDailyLimit(
  proposals: Proposal[],
  { limit, openTasks, findDuplicate }: DailyLimitContext,
): Proposal[] {
  if (limit === null) {
    return proposals;
  }
  const addsTask = (proposal: Proposal) =>
    proposal.weekdays === null && findDuplicate(proposal) === null;
  const remainingCapacity: Record<Bucket, number> = {
    today: limit,
    tomorrow: limit,
    later: Infinity,
  };
  const datedProposals = proposals.filter(
    proposal => proposal.statedBucket !== null && addsTask(proposal),
  );
  for (const { bucket } of [...openTasks, ...datedProposals]) {
    remainingCapacity[bucket] -= 1;
  }

  return proposals.map(proposal => {
    if (proposal.statedBucket !== null || !addsTask(proposal)) {
      return proposal;
    }
    const bucket =
      BUCKETS.slice(BUCKETS.indexOf(proposal.bucket)).find(
        candidate => remainingCapacity[candidate] > 0,
      ) ?? 'later';
    remainingCapacity[bucket] -= 1;
    return {
      ...proposal,
      bucket,
      isDeferredByLimit: bucket !== proposal.bucket,
    };
  });
}
