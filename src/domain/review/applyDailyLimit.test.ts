import { buildProposal, buildTasks } from '../../../test/builders';
import { applyDailyLimit } from './applyDailyLimit';
import { createDuplicateFinder } from './duplicates';

function getBuckets(proposals, openTasks = [], limit = 3) {
  return applyDailyLimit(proposals, {
    limit,
    openTasks,
    findDuplicate: createDuplicateFinder(openTasks, []),
  }).map(proposal => proposal.bucket);
}

const undated = buildProposal();

test('fills Today, then Tomorrow, then the later bucket', () => {
  expect(getBuckets(Array(7).fill(undated))).toEqual([
    'today',
    'today',
    'today',
    'tomorrow',
    'tomorrow',
    'tomorrow',
    'later',
  ]);
});

test('counts open tasks and dated proposals before undated ones', () => {
  expect(
    getBuckets(
      [undated, buildProposal({ statedBucket: 'today' })],
      buildTasks('A', 'B'),
    ),
  ).toEqual(['tomorrow', 'today']);
});

test('does not count a duplicate twice', () => {
  expect(
    getBuckets([buildProposal({ title: 'A' }), undated], buildTasks('A', 'B')),
  ).toEqual(['today', 'today']);
});

test('never moves a proposal to an earlier bucket', () => {
  expect(getBuckets([buildProposal({ bucket: 'later' })])).toEqual(['later']);
});

test('moves nothing without a limit', () => {
  expect(getBuckets([undated], buildTasks('A', 'B', 'C'), null)).toEqual([
    'today',
  ]);
});
