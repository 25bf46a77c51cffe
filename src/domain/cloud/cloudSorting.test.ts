import { buildProposal } from '../../../test/builders';
import { DEFAULT_TYPE_IDS } from '../taskTypes/taskType';
import { applyCloudResults, getCloudBatch } from './cloudSorting';

const RESULT = { bucket: 'later', typeName: 'Work' };

test.each([
  [300, 10],
  [301, 9],
])('items of %d code points give a batch of %d', (length, expectedCount) => {
  const items = Array(12).fill(
    buildProposal({ clauseText: '🦝'.repeat(length) }),
  );

  expect(getCloudBatch(items)).toHaveLength(expectedCount);
});

test('a cloud result sets the bucket and the type', () => {
  expect(applyCloudResults([buildProposal()], [RESULT])).toMatchObject([
    { bucket: 'later', typeId: DEFAULT_TYPE_IDS.Work, sortSource: 'cloud' },
  ]);
});

test('date words override the bucket of the cloud', () => {
  expect(
    applyCloudResults(
      [buildProposal({ statedBucket: 'tomorrow' })],
      [RESULT],
    )[0].bucket,
  ).toBe('tomorrow');
});

test('a learned type overrides the type of the cloud', () => {
  expect(
    applyCloudResults([buildProposal({ isTypeLearned: true })], [RESULT])[0]
      .typeId,
  ).toBe(DEFAULT_TYPE_IDS.Other);
});
