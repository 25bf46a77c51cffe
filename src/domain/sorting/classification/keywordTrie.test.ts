import { getKeywordTrie } from './keywordTrie';

test('builds the trie once', () => {
  expect(getKeywordTrie()).toBe(getKeywordTrie());
});

test('keeps the verb and the term of one word', () => {
  expect(getKeywordTrie().children.get('book').value).toMatchObject({
    verb: { typeName: 'Errands' },
    term: { typeName: 'Other' },
  });
});
