import { parseWordList, parseWordSet } from './parseWordList';

/** In a task list, these are almost never nouns. */
export const UNAMBIGUOUS_VERBS = parseWordSet(`
  accept, acknowledge, activate, add, adjust, adopt, advertise, align, allocate, alter, amend,
  analyse, analyze, annotate, announce, apologise, apologize, apply, appoint, approve, arrange, ask,
  assemble, assess, assign, attach, attend, authorise, authorize, automate, avoid, bake, bathe,
  begin, blend, borrow, brainstorm, bring, browse, build, buy, calculate, calibrate, cancel, carry,
  celebrate, choose, clarify, collect, commit, compare, compile, complain, complete, compose,
  configure, confirm, congratulate, connect, consider, consolidate, consult, continue, contribute,
  convert, coordinate, create, customise, customize, de-ice, deactivate, deadhead, debug, decide,
  decline, declutter, decorate, deduplicate, define, defrost, degrease, delegate, delete, deliver,
  deploy, descale, detangle, develop, deworm, digitise, digitize, disable, disassemble, discard,
  disconnect, discuss, disinfect, dismantle, dispose, distribute, do, donate, eat, eliminate,
  enable, encrypt, enquire, enrol, enroll, ensure, enter, escalate, evaluate, examine, expand,
  explain, explore, extend, fasten, fertilise, fertilize, fetch, fill, finalise, finalize, find,
  finish, fix, flatten, fold, gather, generate, get, give, go, grab, hang, identify, illustrate,
  implement, improve, inflate, inform, inquire, inspect, install, insulate, insure, integrate,
  introduce, investigate, join, keep, laminate, learn, lend, listen, locate, lubricate, make,
  marinate, meditate, meet, memorise, memorize, mend, migrate, modify, mow, negotiate, nominate,
  notify, obtain, onboard, optimise, optimize, organise, organize, pause, pay, peel, postpone, pour,
  pray, pre-order, preheat, preorder, prepare, prioritise, prioritize, proofread, propose, protect,
  provide, prune, publish, put, quit, reactivate, read, reapply, rearrange, reassign, reattach,
  rebase, rebook, reboot, rebuild, recharge, recheck, recommend, reconcile, reconnect, recover,
  recruit, redeem, redo, reduce, refactor, refinance, register, regrout, rehearse, reheat,
  reimburse, reinstall, reinstate, relax, relocate, remind, remove, rename, renegotiate, renew,
  renovate, reopen, reorder, reorganise, reorganize, repaint, repay, rephrase, replace, replant,
  repot, reprint, reread, reschedule, reseal, resend, reserve, resolve, respond, restart, restock,
  restore, resubmit, retake, rethink, retrieve, revise, revisit, rewire, rework, rewrite, rotate,
  sanitise, sanitize, save, say, see, seek, sell, send, settle, sew, sharpen, shred, simplify,
  solve, speak, spend, sterilise, sterilize, straighten, strengthen, submit, subscribe, suggest,
  summarise, summarize, take, teach, tell, tend, thaw, tidy, tighten, transcribe, translate,
  troubleshoot, try, unblock, unclog, unfollow, unfreeze, uninstall, unload, unlock, unmount,
  unpack, unplug, unsubscribe, untangle, unwrap, validate, verify, weigh, winterize, withdraw, write
`);

/** Verbs at the start of a phrase, but often nouns or adjectives inside one: "a sales call". */
export const AMBIGUOUS_VERBS = parseWordSet(`
  answer, archive, audit, backup, boil, book, burn, call, catch, change, charge, chase, check,
  chill, chop, claim, clean, clear, close, contact, cook, copy, count, cut, deposit, dial, dig,
  dispute, ditch, dm, download, draft, draw, drink, drive, drop, dropoff, edit, email, empty,
  exchange, exercise, export, facetime, fax, feed, floss, flush, forward, freeze, fry, groom, help,
  hem, hire, hoover, import, invite, jog, launch, leave, load, look, measure, merge, message, mount,
  move, msg, nap, nudge, open, order, outline, pack, phone, photocopy, photograph, pick, pickup,
  ping, plan, play, post, practice, practise, prep, print, pull, purchase, push, raise, recycle,
  refill, refresh, refund, repair, reply, request, research, reset, return, revamp, review, ring,
  rinse, rsvp, run, scan, schedule, scoop, scrub, search, secure, select, serve, set, setup, share,
  shave, ship, show, sign, skype, sleep, soak, sort, start, stir, stop, stretch, study, swap, sweep,
  swim, switch, sync, tackle, talk, test, text, thank, throw, toss, track, transfer, trim, turn,
  tweak, txt, update, upgrade, upload, use, vacuum, venmo, visit, vote, walk, wash, watch, wear,
  whatsapp, wipe, wish, workout, wrap
`);

/** Nouns more often than verbs, even at the start of a phrase: "water filters". */
export const NOUN_LIKE_VERBS = parseWordSet(`
  address, air, balance, bin, bleach, bleed, block, blow, break, brush, budget, cash, caulk, chuck,
  clip, code, compost, correct, cover, design, dice, document, drain, dress, drill, dry, dump, dust,
  dye, edge, estimate, file, film, fit, flip, followup, format, frame, glue, google, grade, grease,
  grill, grout, hand, harvest, heat, hit, hold, hose, interview, invoice, iron, journal, knit,
  label, lay, light, list, lock, log, mail, map, mark, mix, monitor, mop, mulch, offer, oil, paint,
  park, patch, pitch, place, plant, polish, present, press, prime, pump, rake, record, release,
  rent, report, rest, ride, roast, sand, seal, season, service, shop, shovel, shower, signup,
  sketch, slice, sow, spray, stack, stain, stamp, steam, store, strip, tape, tie, touch, train,
  tune, type, view, water, wax, weed, wind, work
`);

/** Pairs whose first word is a verb, whatever it is alone. */
export const PHRASAL_VERBS = parseWordSet(`
  back up, bag up, block off, block out, blow up, box up, break down, brush up, call about,
  call back, catch up, chase up, chat to, chat with, check if, check in, check on, check out,
  check that, check whether, check with, clean off, clean out, clean up, clear out, clear up,
  come up, cut back, cut down, deal with, deep clean, dig out, dig up, double check, drive to,
  drop by, drop off, empty out, figure out, fill in, fill out, fill up, find out, finish off,
  finish up, follow up, followup on, followup with, get back, get rid, give away, give back,
  go back, go for, go over, go through, go to, hand in, hand over, hang out, hang up, head to,
  hook up, hose down, jet wash, lay out, listen to, lock up, log in, log into, look at, look for,
  look into, look over, look through, look up, map out, meal prep, meet up, meet with, nip to,
  pack for, pack up, pay back, pay for, pay off, pick out, pick up, plug in, pop into, pop to,
  post about, post on, power wash, prep for, pressure wash, print off, print out, pump up, put away,
  put on, put out, put up, reach out, reply to, rsvp for, rsvp to, run to, search for, send back,
  send off, send out, set up, shop for, sign up, signup for, sort out, sort through, speak to,
  speak with, start on, stock up, stop at, stop by, study for, swing by, switch off, switch on,
  sync with, take back, take down, take out, talk to, talk with, think about, think of, throw away,
  throw out, tidy up, top up, touch base, track down, try on, turn in, turn off, turn on, type up,
  wake up, walk to, wash up, wipe down, work on, work out, wrap up, write down, write to, write up
`);

/** A doubtful word with the start of an object that shows it to be a verb. */
export const VERB_OBJECT_PAIRS = parseWordSet(`
  balance checkbook, bleed radiators, brush cat, brush dog, brush hair, brush teeth, cash check,
  cash cheque, design logo, dry clothes, dry dishes, dust blinds, dust furniture, dust lounge,
  dust shelves, dye hair, file claim, file expenses, file papers, file paperwork, file receipts,
  file report, file tax, file taxes, flip mattress, frame photos, grade essays, grade papers,
  have a, have an, have breakfast, have dinner, have lunch, invoice client, invoice clients,
  iron blouse, iron clothes, iron dress, iron shirt, iron shirts, iron trousers, iron uniform,
  label boxes, let the, lock door, lock doors, log expenses, log hours, mail card, mail cards,
  mail check, mail form, mail letter, mail letters, mail package, mail parcel, mark essays,
  mop bathroom, mop floor, mop floors, mop kitchen, oil chain, paint bathroom, paint bedroom,
  paint ceiling, paint door, paint fence, paint hallway, paint kitchen, paint nails, paint shed,
  paint wall, paint walls, plant bulbs, plant flowers, plant garlic, plant herbs, plant potatoes,
  plant roses, plant seedlings, plant seeds, plant tomatoes, plant tree, plant trees, plant tulips,
  polish boots, polish shoes, pump tires, pump tyres, rake leaves, record podcast, record video,
  rent car, report pothole, sand door, seal deck, service bike, service boiler, service car,
  shovel driveway, shovel snow, strip bed, strip beds, tune guitar, water ferns, water flowers,
  water garden, water grass, water herbs, water houseplants, water lawn, water plant, water plants,
  water pots, water roses, water seedlings, water tomatoes, weed garden
`);

/** A whole task without an object, which never shares the object of the next verb. */
export const INTRANSITIVE_VERBS = parseWordSet(`
  exercise, floss, jog, journal, meal prep, meditate, nap, pray, relax, rest, rsvp, run, shave,
  shower, sleep, stretch, swim, tidy up, vote, wake up, wash up, work out, workout
`);

/** A whole task with or without an object. */
export const OPTIONAL_OBJECT_VERBS = parseWordSet(`
  bake, clean, clean up, cook, declutter, dust, eat, hoover, iron, mop, mow, pack, practice,
  practise, read, recycle, revise, shop, study, sweep, tidy, unpack, vacuum, walk, weed
`);

/** Verbs whose object is often a list of products. */
export const SHOPPING_VERBS = parseWordSet(`
  bring, buy, fetch, get, grab, need, order, pack, pick, purchase, reorder, restock
`);

/** Verbs whose object is a person, a business or an appointment. */
export const CONTACT_VERBS = parseWordSet(`
  arrange, ask, book, call, cancel, chase, confirm, contact, email, invite, meet, message, pay,
  phone, rebook, reply, reschedule, ring, schedule, see, tell, text, thank, visit
`);

/** Verbs whose object can be a chore: "do laundry and dishes". */
export const CHORE_VERBS = parseWordSet(`
  do, drop, dry, empty, finish, fold, help, put, sort, start, tackle, take, wash
`);

/** Verbs whose object can be the subject of a second verb: "help Sam move the sofa". */
export const CAUSATIVE_VERBS = parseWordSet(`have, help, helping, let`);

/** Words that introduce reported speech: "tell Sam I need to leave". */
export const REPORTING_VERBS = parseWordSet(`
  explain, know, mention, remind, said, say, saying, says, tell, telling, told, warn
`);

/** After "and", these state the purpose of the previous verb: "call the bank and ask about fees". */
export const PURPOSE_PHRASES = parseWordSet(`
  ask about, ask for, ask her, ask him, ask how, ask if, ask what, ask when, ask whether, ask why,
  check if, do so, let her, let him, say happy, say hello, say hi, say sorry, say thank, say thanks,
  see how, see if, see what, see when, see whether, tell her, tell him, thank her, thank him,
  wish her, wish him
`);

/** Standalone verbs that end the previous task in dictation, because they are rarely its object. */
export const SELF_CONTAINED_VERBS = parseWordSet(`
  declutter, hoover, meditate, pray, relax, tidy, tidy up, unpack, vacuum, wash up, work out
`);

/** These never share their object with the verb before: "vacuum and take the bins out". */
export const LIGHT_VERBS = parseWordSet(`
  do, feed, finish, get, go, make, start, take, walk
`);

/** Statements that name a task without a verb of action. */
export const SHORTAGE_PHRASES = parseWordList(`
  i ran out of, i'm almost out of, i'm low on, i'm nearly out of, i'm out of, i'm running low on,
  i've run out of, we are out of, we ran out of, we're almost out of, we're low on,
  we're nearly out of, we're out of, we're running low on, we're running out of, we've run out of
`);

export const MOTION_VERBS = parseWordSet(
  `drive, go, head, nip, pop, run, stop, swing, walk`,
);

/** These share an object only with each other: "dust and polish the table". */
export const CLEANING_VERBS = parseWordSet(`
  dust, fold, hang, hoover, iron, mop, polish, scrub, steam, sweep, vacuum, wash, wipe
`);

/** Verbs whose object, when it is a person, is the subject of a second verb: "watch the kids play". */
export const PERCEPTION_VERBS = parseWordSet(`film, hear, make, watch`);

/** Verbs that hand actions to another person: "ask Lee to water the plants and feed the cat". */
export const DELEGATING_VERBS = parseWordSet(`ask, remind, tell`);

/** These only prepare for the verb after "and": "sit down and write the letter". */
export const PREPARATORY_VERBS = parseWordSet(
  `come, go online, go out, hurry up, sit down`,
);

/** Verbs whose objects are fixtures, some of which look like verbs: "clean the sink and shower". */
export const UPKEEP_VERBS = parseWordSet(`
  clean, descale, disinfect, fix, repair, replace, scrub, unblock, unclog, wipe
`);
