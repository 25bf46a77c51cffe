import { parseCapture } from './parseCapture';

const WEDNESDAY = '2027-01-13';

function getField(field, text) {
  return parseCapture(text, WEDNESDAY).map(item => item[field]);
}

test('returns the title and every stated value of a clause', () => {
  expect(
    parseCapture(
      'um I need to finish the essay by Monday, about 1.5 hours',
      WEDNESDAY,
    ),
  ).toEqual([
    {
      title: 'Finish the essay',
      clauseText: 'finish the essay by Monday, about 1.5 hours',
      statedBucket: 'later',
      deadline: { value: '2027-01-18', sourceText: 'by Monday' },
      remainingMinutes: { value: 90, sourceText: 'about 1.5 hours' },
      weekdays: null,
    },
  ]);
});

test('reads a pasted Markdown list', () => {
  expect(
    getField('title', '# My list\n- [ ] defrost freezer\n---\n1. text Alex'),
  ).toEqual(['Defrost freezer', 'Text Alex']);
});

test('reads dictation without punctuation', () => {
  const text =
    'okay so finish the slides book the train oh and I should probably clean the fridge';

  expect(getField('title', text)).toEqual([
    'Finish the slides',
    'Book the train',
    'Clean the fridge',
  ]);
});

test.each(['', ' , ; \n - \n', 'um, okay', 'To do:'])(
  'finds no task in %j',
  text => {
    expect(parseCapture(text, WEDNESDAY)).toEqual([]);
  },
);

test('keeps a schedule phrase that has no task as the title', () => {
  expect(parseCapture('20 min', WEDNESDAY)).toMatchObject([
    { title: '20 min', remainingMinutes: null },
  ]);
});

describe('the scope of a day', () => {
  test('a trailing day applies to its own task', () => {
    expect(getField('statedBucket', 'email boss tomorrow, buy milk')).toEqual([
      'tomorrow',
      null,
    ]);
  });

  test('a leading day applies to the rest of its sentence', () => {
    expect(
      getField('statedBucket', 'tomorrow call Jo and pay rent. Buy milk'),
    ).toEqual(['tomorrow', 'tomorrow', null]);
  });

  test('a leading day ends at a new "I need to"', () => {
    expect(
      getField('statedBucket', 'tomorrow call Jo and I need to pay rent'),
    ).toEqual(['tomorrow', null]);
  });

  test("a task's own day wins over the label above it", () => {
    expect(
      getField('statedBucket', 'Tomorrow:\n- call Jo\n- pay rent today'),
    ).toEqual(['tomorrow', 'today']);
  });

  test('a weekday label sets the deadline', () => {
    expect(getField('deadline', 'Friday:\n- call Jo')).toEqual([
      { value: '2027-01-15', sourceText: 'Friday' },
    ]);
  });
});

describe('a clause over 200 code points', () => {
  const title = `Read ${'chapter '.repeat(30)}notes`;
  const text = `${title} tomorrow for 20 min`;

  test('continues in a second item', () => {
    const titles = getField('title', text);

    expect(titles).toHaveLength(2);
    expect(titles.join(' ')).toBe(title);
  });

  test('gives both items the day', () => {
    expect(getField('statedBucket', text)).toEqual(['tomorrow', 'tomorrow']);
  });

  test('gives only the first item the duration', () => {
    expect(getField('remainingMinutes', text)).toMatchObject([
      { value: 20 },
      null,
    ]);
  });
});
