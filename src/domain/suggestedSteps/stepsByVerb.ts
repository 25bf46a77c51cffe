import type { DefaultTypeName } from '../taskTypes/taskType';

/**
 * One step, or a step per type for a verb with several senses. `default` covers the types that
 * are not named. Without it they take the step from `STEPS_BY_TYPE`.
 */
export type VerbStep =
  | string
  | Partial<Record<DefaultTypeName | 'default', string>>;

/**
 * A key lists verb phrases as `tokenizeTitle` returns them: "make bed", not "Make the bed".
 * A step takes two minutes and suits nearly any object of its verbs.
 */
export const STEPS_BY_VERB: Record<string, VerbStep> = {
  // Contacting people
  'call, call back, telephone, dial, ring back, ring up, return call, make call':
    'Find the number.',
  'phone, ring': { Contact: 'Find the number.' },
  'facetime, skype, video call': 'Open the app and find their name.',
  'text, message, msg, dm, whatsapp, ping, send text, send message':
    'Open the chat and type a hello.',
  'email, e mail, send email, write email':
    'Open a new email and fill in the subject.',
  'reply, respond, answer, get back to, write back, return email':
    'Open their message and read it once.',
  forward: 'Find the message to pass on.',
  rsvp: 'Find the invitation and check the date.',
  'contact, reach out, get in touch, touch base, check in with, check in on, catch up with':
    'Find their contact details.',
  'check on': { Contact: 'Open the chat and type a hello.' },
  'post letter, mail letter': 'Find an envelope and a stamp.',
  'follow up, chase, chase up, nudge': 'Find the last message about it.',
  'ask, enquire, inquire, consult, check with':
    'Write your question in one line.',
  request: 'Write what you need in one line.',
  'tell, remind, notify, inform': 'Put what they need to know in one line.',
  'talk, speak, chat, discuss': 'Jot down the one thing you want to say.',
  'thank, say thanks, say thank you, write thank you, send thank you':
    'Jot down one thing you were glad of.',
  'apologise, apologize, say sorry': 'Try out a first sentence, just for you.',
  'congratulate, wish': 'Think of one warm line and write it down.',
  invite: 'Write down the day, the time and the place.',
  confirm: 'Find the details and read them once.',
  'meet, meet up': 'Check your calendar for the time.',
  negotiate: 'Write down the result you would be happy with.',
  complain: 'Write down what happened in one line.',
  'send, share': {
    Errands: 'Find the address it goes to.',
    Work: 'Find the file and open it.',
    default: 'Find their contact details.',
  },

  // Shopping and going out
  'buy, purchase, go buy': 'Choose where you will get it.',
  'get, grab, go get': { Errands: 'Choose where you will go for it.' },
  'shop, shopping, go shopping, grocery shopping, food shop, groceries, buy groceries, get groceries, do shopping, go grocery shopping, write shopping list, make shopping list, make grocery list':
    'Write the first three things on the list.',
  'order, reorder, preorder, pre order': 'Open the site you would order from.',
  'restock, stock up, top up, refill': 'Check how much is left.',
  'pick up, pickup, collect, fetch': {
    Errands: 'Check where to go, and when.',
    Chores: 'Start with the three things nearest to you.',
  },
  'drop off, dropoff, deliver': 'Check where to go, and when.',
  take: { Errands: 'Check where to go, and when.' },
  bring: { Errands: 'Put what you need by the door.' },
  'return, take back, give back, send back, exchange': {
    Errands: 'Find it and put it by the door.',
  },
  'post, mail, ship': { Errands: 'Find the address it goes to.' },
  sell: 'Look up what a similar one sells for.',
  'donate, give away': 'Look up one place that would be glad of it.',
  'visit, go to, stop by, drive to, head to': {
    Errands: 'Check how long it takes to get there.',
  },
  attend: 'Check when and where it starts.',
  'hire, rent car, rent van, get quote, get quotes':
    'Look up one option and its price.',
  borrow: 'Think of one person or place that has it.',
  'get gas, get petrol, get fuel, refuel':
    'Pick a station that is on your way.',

  // Personal admin
  'pay, pay off, pay back, repay, settle, reimburse, send money, send payment':
    'Look up the amount.',
  'transfer, deposit, withdraw': {
    Errands: 'Check the details you will need.',
  },
  'book, rebook': { Errands: 'Open your calendar and pick a day that suits.' },
  'schedule, reserve, make appointment, make reservation, set up meeting, arrange meeting':
    'Open your calendar and pick a day that suits.',
  'reschedule, postpone': 'Find two other times that would suit.',
  renew: 'Find the current one and check its date.',
  'cancel, unsubscribe': 'Find the latest message about it.',
  'register, sign up, signup, enrol, enroll, join, subscribe':
    'Find the page where you sign up.',
  apply: {
    Errands: 'Open the application and see what it asks for.',
    Work: 'Open it and see what it asks for.',
  },
  'apply for, apply to': 'Open the application and see what it asks for.',
  'fill in, fill out': {
    Chores: 'Set out the tools you need.',
    default: 'Open it and fill in the first box.',
  },
  sign: 'Find the place where your name goes.',
  'submit, hand in, turn in': 'Check where it needs to go.',
  'claim, dispute, appeal': 'Find one receipt or letter about it.',
  file: {
    Chores: 'Gather the papers into one pile.',
    Errands: 'Find the first document you need.',
    Work: 'Find the first document you need.',
  },
  'do taxes, do tax, taxes, tax return': 'Find one of the documents you need.',
  'budget, reconcile, make budget': 'Open the latest statement.',
  'activate, reset': 'Find the instructions and read the first line.',
  'print, print out, print off': 'Find the file and open it.',
  'scan, photocopy, fax': 'Find the first page and lay it flat.',
  'open mail, open post': 'Open just the one on top.',
  'change password, reset password': 'Open the page where you sign in.',
  shred: 'Gather the papers into one pile.',

  // Cleaning and tidying
  'clean, deep clean': 'Pick one small part and clean only that.',
  clear: 'Pick one small part and clear only that.',
  'clean up, cleanup, tidy, tidy up, clear up, straighten up': {
    Chores: 'Put three things back where they live.',
    default: 'Pick one small part and tidy only that.',
  },
  'clean out, clear out, declutter, purge': 'Find one thing that can go.',
  'organise, organize, reorganise, reorganize, sort, sort out, arrange, rearrange':
    {
      Chores: 'Pick one small corner and start there.',
      default: 'Jot down the first three things it needs.',
    },
  'put away, put back, unpack': 'Put just one thing where it lives.',
  'wash, rinse, soak': { Chores: 'Set out what you will wash it with.' },
  'wash up, washing up, do washing up, dishes, do dishes, wash dishes':
    'Run the water and wash one cup.',
  'laundry, do laundry, do washing, start laundry, wash clothes, wash towels, wash sheets, wash bedding, put wash on, put washing on':
    'Gather one load into the basket.',
  'hang out washing, hang up washing, hang out laundry, hang up laundry':
    'Move it all into the basket.',
  fold: 'Fold the one on top.',
  'iron, ironing, do ironing': { Chores: 'Set up the ironing board.' },
  'vacuum, hoover, vacuuming, hoovering': {
    Chores: 'Bring the vacuum to where you will start.',
  },
  'sweep, sweep up': 'Fetch the broom and start in one corner.',
  mop: { Chores: 'Get the mop out and clear a patch of floor.' },
  'dust, wipe, wipe down, polish': {
    Chores: 'Fetch a cloth and do one small patch.',
  },
  'scrub, disinfect, sanitise, sanitize, descale':
    'Set out what you will clean it with.',
  'empty, unload': { Chores: 'Go and see how full it is.' },
  'empty dishwasher, unload dishwasher': 'Put away just the cups.',
  load: { Chores: 'Put the first three things in.' },
  'take out, put out': { Chores: 'Go to it and see what there is to carry.' },
  'take out bins, take out bin, put out bins, put out bin':
    'Slip your shoes on.',
  'take out trash, take out rubbish, take out garbage':
    'Tie up one bag and put it by the door.',
  'throw out, throw away, get rid of, dispose of, recycle':
    'Pick out the first thing that can go.',
  'make bed, make beds': 'Pull the covers straight.',
  'change sheets, change bed, change bedding, strip bed':
    'Take off the pillowcases.',
  pack: 'Set out the first three things to go in.',

  // Cooking
  'cook, bake, roast, grill, marinate, meal prep, make breakfast, make lunch, make dinner, make supper, make soup, make cake, prepare breakfast, prepare lunch, prepare dinner, prep lunch, prep dinner':
    'Set out the first ingredient.',
  'chop, peel, slice': 'Get out a board and a knife.',
  'defrost, thaw': 'Have a look at it and clear a little space.',
  'meal plan, plan meals, plan dinner, plan menu':
    'Have a look at what is in the fridge.',

  // Repairs, garden and pets
  'fix, repair, mend, patch, troubleshoot': {
    Chores: 'Take a close look and note what it needs.',
    default: 'Describe what is wrong in one line.',
  },
  'unclog, unblock': { Chores: 'Fetch some gloves and take a look.' },
  'replace, change, swap': {
    Chores: 'Check that you have what goes in its place.',
  },
  'install, reinstall, set up, setup, configure': {
    Chores: 'Find the instructions and read the first step.',
    default: 'Note what you need to have ready.',
  },
  'assemble, put together, build': {
    Chores: 'Lay out the parts where you can see them.',
    default: 'List the three main parts.',
  },
  'hang, hang up, put up, mount': { Chores: 'Carry it to where it will go.' },
  'paint, repaint, stain, varnish': {
    Chores: 'Set out a brush and something to catch drips.',
    Other: 'Set out a brush and your paints.',
  },
  decorate: 'Choose the spot where you will begin.',
  measure: { Chores: 'Find the tape measure.' },
  move: 'Decide where it will go.',
  'charge, recharge': { Chores: 'Find the charger.' },
  'back up, backup': 'Check that there is room for the copy.',
  'mow, cut grass, cut lawn': 'Put your shoes on and get the mower out.',
  water: { Chores: 'Start with the thirstiest plant.' },
  'weed, pull weeds': 'Pull three weeds.',
  'plant, sow, repot': 'Choose where the first one will go.',
  'prune, trim, cut back': { Chores: 'Fetch what you will cut with.' },
  'rake, shovel, dig': { Chores: 'Put your shoes on and fetch the tool.' },
  feed: 'Get the food out.',
  'walk dog, walk dogs, take out dog': 'Put your shoes on and call the dog.',
  'groom, brush': 'Pick up the brush.',

  // Work and study
  'write, write up, draft, compose': 'Write one rough sentence.',
  list: {
    Errands: 'Write one line about the first item.',
    default: 'Jot down three points, in any order.',
  },
  'outline, brainstorm, make list': 'Jot down three points, in any order.',
  'edit, rewrite, proofread': 'Open it and look at just the first part.',
  'review, go over, go through, look over, look at, evaluate, assess, audit':
    'Look at the first part and note one thing.',
  'complete, finalise, finalize, work on, wrap up':
    'Have a look at what is left to do.',
  'finish, finish off, continue': 'Find the place where you left off.',
  'prepare, prep, get ready': 'List three things you want to have ready.',
  'plan, make plan': 'Jot down three things it should include.',
  'create, design, develop': 'Sketch the roughest version on paper.',
  'update, upgrade': 'Have a look at how it stands now.',
  'study, revise, memorise, memorize': 'Open your notes and read one part.',
  learn: 'Find one short lesson for beginners.',
  'homework, do homework': 'Read the first question.',
  'research, look up, look into, find out, investigate, google, read up on':
    'Type your question into a search.',
  'figure out, work out how, work out what, work out why, solve, analyse, analyze':
    'Write the question down in one line.',
  'decide, choose, pick out, compare, consider, think about':
    'Write down two options.',
  'find, look for, search for, locate': 'Pick the first place to look.',
  'check, double check, verify, inspect': 'Note what you are looking for.',
  test: { Work: 'Write down one thing that should happen.' },
  debug: 'Make the problem happen once.',
  'code, implement, refactor': 'Open the file where the change begins.',
  'deploy, release, publish, launch': 'List what is left to check first.',
  'calculate, estimate, add up': 'Write down the numbers you already know.',
  'invoice, send invoice': 'Note who it is for and the amount.',
  'grade, mark': { Work: 'Take just the one on top.' },
  'present, pitch, rehearse': 'Run through just the opening.',
  translate: 'Do just the first sentence.',
  upload: 'Find the first file.',
  download: 'Find the page it comes from.',
  'delete, archive': 'Find one that can go.',

  // Self-care and leisure
  'read, reread': 'Open it and read the first few lines.',
  'watch, listen, listen to': { Other: 'Find it and get comfortable.' },
  'practise, practice': 'Try the easiest part once, slowly.',
  play: 'Get out what you need to play.',
  'draw, sketch, doodle': { Other: 'Find a pencil and make one line.' },
  'knit, crochet, sew, hem': 'Set out your things somewhere comfortable.',
  journal: 'Write one line about how today feels.',
  wrap: 'Set out what you will wrap it in.',
  'walk, run, jog, hike': { Other: 'Put your shoes on.' },
  'go for walk, go for run, go for jog, go running, take walk':
    'Put your shoes on.',
  'exercise, workout, gym, go to gym, yoga, do yoga':
    'Change into something easy to move in.',
  'work out': 'Find a little space and set out what you need.',
  'swim, go swimming': 'Put your swimming things in a bag.',
  stretch: 'Roll your shoulders slowly, three times.',
  'meditate, breathe, relax, rest, take break':
    'Sit down and take three slow breaths.',
  'sleep, nap, take nap, go to bed': 'Dim the lights.',
  'shower, bathe, take shower, take bath, have shower, have bath, wash hair': {
    Other: 'Set out a towel.',
  },
  'take medicine, take medication, take meds, take pills, take tablets, take vitamins':
    'Pour a glass of water.',
  'paint nails': 'Choose a colour.',
  eat: 'Have a look at what there is.',
  drink: 'Fetch a glass or a cup.',
};
