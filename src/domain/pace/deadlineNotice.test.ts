import { buildTask } from '../../../test/builders';
import { findDeadlineNoticeTask } from './deadlineNotice';

function findNotice(tasks, isPlusActive = false) {
  return findDeadlineNoticeTask(tasks, {
    today: '2027-01-13',
    dailyMinutes: 60,
    isPlusActive,
  });
}

test.each([
  ['is due in 2 days', { deadline: '2027-01-15' }],
  [
    'is archived from Today',
    { deadline: '2027-01-15', status: 'archived', bucket: 'today' },
  ],
  [
    'was dismissed yesterday',
    { deadline: '2027-01-14', deadlineNoticeDismissedOn: '2027-01-12' },
  ],
  ['passed its deadline unseen', { deadline: '2027-01-01' }],
])('selects a task that %s', (_name, fields) => {
  const task = buildTask({ bucket: 'later', ...fields });

  expect(findNotice([task])).toBe(task);
});

test.each([
  ['is due in 3 days', { deadline: '2027-01-16' }],
  ['is in Today', { deadline: '2027-01-13', bucket: 'today' }],
  [
    'was dismissed today',
    { deadline: '2027-01-14', deadlineNoticeDismissedOn: '2027-01-13' },
  ],
  [
    'passed its deadline and was shown before',
    { deadline: '2027-01-01', deadlineNoticeShownOn: '2027-01-12' },
  ],
])('ignores a task that %s', (_name, fields) => {
  expect(findNotice([buildTask({ bucket: 'later', ...fields })])).toBeNull();
});

test('the suggested start date brings the notice forward on Plus only', () => {
  const task = buildTask({
    bucket: 'later',
    deadline: '2027-01-18',
    remainingMinutes: 300,
  });

  expect([findNotice([task], true), findNotice([task], false)]).toEqual([
    task,
    null,
  ]);
});

test('selects the earliest deadline', () => {
  const tasks = ['2027-01-15', '2027-01-14'].map(deadline =>
    buildTask({ bucket: 'later', deadline }),
  );

  expect(findNotice(tasks)).toBe(tasks[1]);
});
