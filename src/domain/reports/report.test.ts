import { composeReportDraft, MAX_REPORT_LENGTH } from './report';

test('composeReportDraft lists each title', () => {
  expect(composeReportDraft(['A', 'B'], true)).toBe(
    'Today I finished:\n• A\n• B',
  );
});

test('composeReportDraft counts the titles that exceed the length limit', () => {
  const draft = composeReportDraft(Array(30).fill('a'.repeat(200)), false);

  expect(draft.length).toBeLessThanOrEqual(MAX_REPORT_LENGTH);
  expect(draft).toMatch(/…and 12 more$/);
});
