/**
 * Keywords by subject. The subject only organizes the file. Whitespace separates keywords, and a
 * hyphen joins the words of a phrase. Write each word as `tokenizeTitle` returns it: "make-bed",
 * not "make-the-bed". A base form also matches its regular inflections, unless they are listed,
 * and "drop-off" also matches "dropoff".
 */
type KeywordGroups = Record<string, string>;

/**
 * The keywords of one type. A verb has its weight at the start of a title, and a term anywhere.
 * Across all types, a keyword is listed at most once as a verb and once as a term.
 */
export interface KeywordTable {
  /** Decide the type whatever the object: "call", "buy". */
  strongVerbs: KeywordGroups;
  /** Decide the type unless the object is a strong term: "get", "tidy". */
  verbs: KeywordGroups;
  /** Leave the decision to the object, unless it is a weak term or unknown: "make", "send". */
  weakVerbs: KeywordGroups;
  /** Belong to this type with almost any verb: "laundry", "timesheet". */
  strongTerms: KeywordGroups;
  /** Usually belong to this type: "sofa", "client". */
  terms: KeywordGroups;
  /** Suggest this type when nothing else does: "milk", "notes". */
  weakTerms: KeywordGroups;
}
