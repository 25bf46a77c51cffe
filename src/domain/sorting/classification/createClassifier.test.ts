import fc from 'fast-check';
import { DEFAULT_TYPE_IDS } from '../../taskTypes/taskType';
import { normalizeForSearch } from '../../text/text';
import { createClassifier } from './createClassifier';

const ANY_TITLE = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));

function buildCorrection(title, typeId) {
  return {
    normalizedTitle: normalizeForSearch(title),
    typeId,
    updatedAt: '2027-01-13T10:00:00.000Z',
  };
}

function classifyTitle(title, options = {}) {
  return createClassifier({ lifeArea: 'both', corrections: [], ...options })(
    title,
  );
}

test('classifies by keywords when no correction applies', () => {
  const corrections = [buildCorrection('Buy paint', 'decorating')];

  expect(classifyTitle('Buy milk', { corrections })).toEqual({
    typeId: DEFAULT_TYPE_IDS.Errands,
    isTypeLearned: false,
  });
});

test('a correction to a user-made type wins over the keywords', () => {
  const corrections = [buildCorrection('Buy paint', 'decorating')];

  expect(classifyTitle('Buy paint', { corrections })).toEqual({
    typeId: 'decorating',
    isTypeLearned: true,
  });
});

test('the newest correction of a title wins', () => {
  const corrections = [
    buildCorrection('Buy paint', 'newer-type'),
    buildCorrection('Buy paint', 'older-type'),
  ];

  expect(classifyTitle('Buy paint', { corrections }).typeId).toBe('newer-type');
});

test('applies lifeArea', () => {
  const { typeId } = classifyTitle('Sort files', { lifeArea: 'work' });

  expect(typeId).toBe(DEFAULT_TYPE_IDS.Work);
});

test.each(["sam's resume", 'SAM’S RÉSUMÉ', '“Sam’s”\u00a0re\u0301sume\u0301'])(
  'ignores case, accents and quote style: %s',
  title => {
    expect(classifyTitle(title).typeId).toBe(DEFAULT_TYPE_IDS.Work);
  },
);

test('any title has a default type', () => {
  fc.assert(
    fc.property(ANY_TITLE, title => {
      expect(Object.values(DEFAULT_TYPE_IDS)).toContain(
        classifyTitle(title).typeId,
      );
    }),
    { seed: 1 },
  );
});

test('any title can be corrected', () => {
  fc.assert(
    fc.property(ANY_TITLE, title => {
      const corrections = [buildCorrection(title, 'user-type')];

      expect(classifyTitle(title, { corrections }).typeId).toBe('user-type');
    }),
    { seed: 1 },
  );
});
