import { buildTask } from '../../../test/builders';
import {
  createCardSession,
  getDrawCandidates,
  recordSkip,
} from './cardSession';

const [first, second, third] = ['a', 'b', 'c'].map(id => buildTask({ id }));
const todayTasks = [first, second, third];

function recordSkips(taskIds, tasks = todayTasks) {
  return taskIds.reduce(
    (session, taskId) => recordSkip(session, taskId, tasks),
    createCardSession('2027-01-13'),
  );
}

test('excludes skipped tasks from the candidates', () => {
  expect(getDrawCandidates(recordSkips(['a', 'b']), todayTasks)).toEqual([
    third,
  ]);
});

test('clears the skip list when every task is skipped', () => {
  expect(recordSkips(['a', 'b', 'c']).skippedTaskIds).toEqual([]);
});

test('excludes the last skipped task after the skip list is cleared', () => {
  expect(getDrawCandidates(recordSkips(['a', 'b', 'c']), todayTasks)).toEqual([
    first,
    second,
  ]);
});

test('keeps a skipped task as candidate when it is the only task', () => {
  expect(getDrawCandidates(recordSkips(['a'], [first]), [first])).toEqual([
    first,
  ]);
});

test('returns skipped tasks when no other task remains', () => {
  expect(getDrawCandidates(recordSkips(['a', 'b']), [first, second])).toEqual([
    first,
  ]);
});

test('keeps the skip counts when the skip list is cleared', () => {
  expect(recordSkips(['a', 'b', 'c', 'a']).skipCounts).toEqual({
    a: 2,
    b: 1,
    c: 1,
  });
});
