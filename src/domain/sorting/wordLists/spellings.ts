import { parseWordList, parseWordSet } from './parseWordList';

const VARIANT_LISTS = {
  tomorrow: `tommorow, tommorrow, tomorow, tomorro, tomoro, tomorrw, tomorrrow, tomarrow, tomarow,
    tommarow, tomrrow, tomrw, tomoz, tomo, tmrw, tmrow, tmro, tmr, tmw, 2moro, 2morrow, 2mrw`,
  "tomorrow's": `tomorrows, tommorow's, tommorows, tommorrow's, tomorow's`,
  today: '2day, tday, todya',
  "today's": 'todays',
  tonight: 'tonite, 2nite, tonigt',
  "tonight's": 'tonights',
  tuesday: 'teusday, tusday',
  wednesday: 'wensday, wednsday, wendsday, wedensday',
  thursday: 'thurday, thrusday',
  saturday: 'saterday',
  february: 'febuary',
  calendar: 'calender, calandar',
  please: 'pls, plz',
  todo: 'to-do',
  todos: `to-dos, to-do's, todo's`,
  email: 'e-mail',
  okay: 'ok',
  asap: 'a.s.a.p',
  am: 'a.m',
  pm: 'p.m',
  "o'clock": 'oclock',
  "can't": 'cant',
  "don't": 'dont',
  "mustn't": 'mustnt',
  "i'm": 'im',
  "i've": 'ive',
  "let's": 'lets',
  "that's": 'thats',
};

/** Misspellings and short forms, by the spelling that the other lists use. */
export const VARIANTS_BY_SPELLING: Record<string, string[]> =
  Object.fromEntries(
    Object.entries(VARIANT_LISTS).map(([spelling, list]) => [
      spelling,
      parseWordList(list),
    ]),
  );

/** A period after one of these never ends a sentence. */
export const PREFIX_ABBREVIATIONS = parseWordSet(`
  approx, capt, cf, dr, e.g, eg, esp, i.e, ie, incl, mr, mrs, ms, mt, mx, prof, re, rev, sgt, vs
`);

/** A period after one of these ends a sentence only before a verb or a subject. */
export const ABBREVIATIONS = parseWordSet(`
  a.m, acct, appt, apr, apt, assoc, asst, aug, ave, bldg, blvd, bros, ch, chap, co, corp, dec, dept,
  dist, doz, elec, est, etc, exec, ext, feb, fig, fri, ft, gov, govt, grad, hwy, inc, intl, jan, jr,
  jul, jun, lb, lbs, ln, ltd, mar, mgmt, mgr, misc, mon, mtg, natl, no, nov, oct, oz, p.m, pg, ph.d,
  pkg, pp, pt, qty, rd, ref, sect, sep, sept, sq, sr, st, tbsp, tel, thu, thur, thurs, tsp, tue,
  tues, u.k, u.s, u.s.a, univ, vol, wed
`);
