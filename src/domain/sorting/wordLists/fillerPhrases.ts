import { parseWordList, parseWordSet } from './parseWordList';

/** Removed wherever they stand. */
export const HESITATIONS = parseWordSet(`
  ah, ahh, er, erm, hm, hmm, hmmm, uh, uhh, uhm, um, umm, ummm
`);

/** Removed at either end of a clause. */
export const DISCOURSE_PHRASES = parseWordList(`
  actually, after that, afterwards, almost forgot, anyway, anyways, as well, basically,
  before i forget, before that, btw, by the way, come to think of it, definitely, hang on, honestly,
  i almost forgot, i dunno, i guess, i just realised, i just realized, i just remembered, i mean,
  i nearly forgot, i reckon, i suppose, i think, i was thinking, if possible, if you can,
  if you could, kindly, let me see, let me think, let's see, lol, maybe, obviously, oh, oh no,
  oh right, oh wait, oh yes, on top of that, once that is done, once that's done, one more thing,
  ooh, oops, perhaps, please, probably, so i don't forget, so i remember, so i won't forget,
  so that i don't forget, that reminds me, though, ugh, what else, what was it, when that's done,
  when you get a chance, while i remember, while i think of it, while i'm at it, yeah, yep, you know
`);

/** Removed at the start of a clause. */
export const OPENING_PHRASES = parseWordList(`
  a lot to do, all right, alright, another thing, another thing is, excuse me, first thing is,
  first things first, get around to, get round to, good morning, hey, hey google, hey siri,
  i was thinking about, i was thinking of, i'm thinking about, i'm thinking of, last thing is,
  lastly, loads to do, lots to do, next thing is, okay, okay google, so much to do,
  the first thing is, the last thing is, the main thing is, the next thing is, the other thing is,
  the thing is
`);

/** Removed at the start of a clause only before a verb or another filler phrase: "first aid kit" stays. */
export const AMBIGUOUS_OPENING_PHRASES = parseWordList(`
  alexa, better, but, cool, cortana, damn, dear, finally, first, first of all, first off, first up,
  firstly, go ahead and, god, going to, gonna, great, hello, hi, hopefully, i, i can, i feel like,
  i forgot, i know, ideally, jot down, just, kind of, last, last thing, like, make a note,
  most importantly, next, next up, note down, now, p.s, plus, possibly, ps, quickly, really,
  right, second, secondly, shoot, siri, so, sorry, still, sure, take a note, third, to, try and,
  try to, wait, well, yes, yo
`);

/** Words that lead from one task to the next in dictation. */
export const LINKING_WORDS = parseWordList(`
  alright, but, but first, finally, lastly, next, now, okay, plus, so
`);

/** Linking words that are clear before a bare verb too. */
export const ACTION_LINKING_WORDS = parseWordList(`
  as well as, but first, finally, lastly, okay, plus
`);

/** Removed at the end of a clause. */
export const CLOSING_PHRASES = parseWordList(`
  and stuff, cheers, for me, note that down, okay, or something, or whatever, please add it,
  please add that, please mark it, please note it, remind it, remind me about it,
  remind me about that, remind me about this, remind me of it, remind me of that, remind me of this,
  remind me on time, remind me that, remind me then, remind me this, remind me to do it,
  remind me to do so, remind me to do that, thank you, thanks, that is all, that should be it,
  that's about it, that's all, that's all for now, that's everything, that's it, that's it for now,
  thx, too
`);

export const INTENT_SUBJECTS = parseWordList(`
  i, i'd, i'll, i'm, i've, we, we'd, we'll, we're, we've
`);

/** Words between a subject and its modal: "I really do need to". */
export const INTENT_ADVERBS = parseWordList(`
  absolutely, actually, also, am, are, definitely, desperately, do, just, kind of, kinda, probably,
  really, seriously, still, then, totally, urgently
`);

/** These state an intent with or without a subject. */
export const MODALS = parseWordList(`
  got to, gotta, have got to, have to, must, need to, needa, ought to, should, wanna, want to
`);

/** These state an intent only after a subject. */
export const SUBJECT_MODALS = parseWordList(`
  been meaning to, better, could, forgot to, going to, gonna, had better, have been meaning to,
  hope to, hoping to, intend to, keep forgetting to, keep meaning to, like to, like you to, love to,
  meant to, might, need you to, needed to, plan to, planning to, promised to, said i'd, supposed to,
  want you to, wanted to, was going to, was supposed to, will, would like to, would like you to,
  would love to
`);

/** After a subject, these introduce a thing or an event: "I need a haircut". */
export const POSSESSION_VERBS = parseWordList(`
  got, have, have got, need, want, will have, would like
`);

export const QUESTION_OPENERS = parseWordList(`
  are you able to, can u, can you, could u, could you, do me a favor and, do me a favour and,
  do you mind, do you think you could, help me, help me to, how about, i was wondering if you could,
  i'd appreciate it if you could, i'll, i've to, is it possible to, it would be good to,
  it would be great if you could, it would be nice to, it'd be good to, it'd be nice to,
  it's time to, let me, let's, we'll, will you, would you, would you be able to, would you mind,
  you need to, you should
`);

/** A connector such as "to" or "about" can follow these. */
export const REMINDER_PHRASES = parseWordList(`
  alert me, be alerted, be notified, be reminded, be sure to, can i be reminded, can't forget,
  could i be reminded, do not forget, do not let me forget, don't forget, don't let me forget,
  don't want to forget, get reminded, give me a heads up, give me a nudge, help me remember,
  help me to remember, i can't forget, i do not want to forget, i don't forget,
  i don't wanna forget, i don't want to forget, i mustn't forget, i need reminding, i remember to,
  i won't forget, inform me, keep me reminded, let me know, make a note that, make a note to,
  make sure i, make sure i don't forget, make sure i remember, make sure that i, make sure to,
  make sure you, mustn't forget, never forget, not forget, not to forget, note that, note to self,
  notify me, nudge me, ping me, prompt me, remember, remember me, remind about, remind me,
  remind me again, remind myself, remind to, remind us, reminding me, tell me, warn me
`);

/** These join a reminder to an action. */
export const ACTION_CONNECTORS = parseWordList(`
  it's time to, reminding me, saying, so i can, so that, stating, telling me, that, that it is,
  that it's, that says, that there is, that there's, that will, to, to say, when it is time for,
  when it is time to, when it's time for, when it's time to, when to, which says
`);

/** These join a reminder to an event. */
export const EVENT_CONNECTORS = parseWordList(`
  about, as, called, entitled, for, labeled, labelled, named, of, on, regarding, titled,
  with the title
`);

export const PREAMBLE_SUBJECTS = parseWordList(`
  here are, i got, i have, i have got, i've got, there are, there's
`);

export const PREAMBLE_QUANTITIES = parseWordList(`
  a bunch of, a couple, a couple of, a few, a few more, a lot of, a million, a ton of, loads of,
  lots of, several, so many, so much, some, the, three, tons of, too many, two
`);

/** The start of "what I need to do is". */
export const CLEFT_HEADS = parseWordList(`
  all, another thing, first thing, last thing, next thing, one thing, the first thing,
  the last thing, the main thing, the next thing, the only thing, the other thing, what
`);
