import { buildProposal } from '../../../test/builders';
import { mergeProposals } from './proposal';

const twentyMinutes = { value: 20, sourceText: 'for 20 min' };

test('mergeProposals prefers the fields of the upper proposal', () => {
  const upper = buildProposal({ remainingMinutes: twentyMinutes });
  const lower = buildProposal({
    remainingMinutes: { value: 5, sourceText: '5 min' },
  });

  expect(mergeProposals(upper, lower).remainingMinutes).toBe(twentyMinutes);
});

test('mergeProposals takes the fields that only the lower proposal has', () => {
  const lower = buildProposal({
    statedBucket: 'tomorrow',
    remainingMinutes: twentyMinutes,
  });

  expect(mergeProposals(buildProposal(), lower)).toMatchObject({
    bucket: 'tomorrow',
    remainingMinutes: twentyMinutes,
  });
});

test('a recurring proposal keeps its duration in the title', () => {
  const proposal = buildProposal({
    title: 'Walk',
    remainingMinutes: twentyMinutes,
    weekdays: { value: [1], sourceText: 'every Monday' },
  });

  expect(proposal).toMatchObject({
    title: 'Walk for 20 min',
    remainingMinutes: null,
  });
});
