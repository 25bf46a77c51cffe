import { parseWordSet } from './parseWordList';

/** People and businesses that lists name without an article: "call mum". */
export const PERSON_NOUNS = parseWordSet(`
  accountant, agent, airline, aunt, auntie, babysitter, bank, boss, brother, builder, cleaner,
  client, clients, clinic, coach, contractor, council, cousin, dad, daddy, daughter, daycare,
  dentist, doc, doctor, doctors, dr, electrician, everyone, family, father, friend, friends, gp,
  gran, grandad, granddad, grandma, grandpa, grandparents, granny, hairdresser, hospital, hr,
  husband, insurer, kids, landlady, landlord, lawyer, mam, manager, mechanic, mom, mommy, mother,
  mr, mrs, ms, mum, mummy, nan, nana, neighbor, neighbors, neighbour, neighbours, nephew, niece,
  nursery, optician, parents, pediatrician, pharmacy, physio, plumber, prof, professor, realtor,
  recruiter, school, sis, sister, solicitor, son, supplier, teacher, team, therapist, tutor, uncle,
  vet, wife
`);

/** Things that lists name without an article: "buy milk clean bathroom". */
export const OBJECT_NOUNS = parseWordSet(`
  apartment, apples, attic, bag, bags, bananas, basement, bathroom, batteries, bed, bedding,
  bedroom, bike, bill, bills, bins, books, boxes, bread, breakfast, butter, car, carpet, cat,
  checks, cheese, chicken, closet, clothes, coffee, counters, cv, desk, dinner, dishes, dishwasher,
  dog, dogs, eggs, emails, essay, expenses, fence, fish, flight, flights, floor, floors, flowers,
  food, freezer, fridge, fruit, garage, garbage, garden, gas, gift, gifts, grass, groceries, guitar,
  gutters, gym, hair, haircut, hallway, hedge, holiday, homework, hotel, house, inbox, ink,
  insurance, invoice, invoices, keys, kitchen, laptop, laundry, lawn, letter, library, licence,
  license, litter, lounge, lunch, lunches, mail, meals, meds, milk, money, mot, nails, nappies,
  office, oil, oven, package, parcel, passport, password, petrol, phone, photos, piano, pizza,
  plants, prescription, present, presents, receipts, recycling, rent, report, resume, room, rubbish,
  sheets, shirts, shoes, shopping, sink, slides, stairs, stamps, subscription, suitcase, table,
  taxes, taxi, teeth, tickets, timesheet, tires, toilet, towels, train, trash, tyres, vitamins,
  washing, water, website, windows, wine
`);

/** Nouns that name a whole chore or activity. */
export const CHORE_NOUNS = parseWordSet(`
  admin, bills, bins, chores, cleaning, cooking, dishes, dishwasher, dusting, emails, errands,
  expenses, gardening, groceries, gym, homework, hoovering, housework, ironing, laundry, meditation,
  mopping, mowing, packing, paperwork, pilates, recycling, renewal, revision, shopping, taxes,
  tidying, timesheet, trash, vacuuming, washing, weeding, yoga
`);

/** Nouns that name a whole appointment. */
export const APPOINTMENT_NOUNS = parseWordSet(`
  anniversary, appointment, appt, birthday, checkup, class, concert, conference, dentist, doctor,
  event, exam, funeral, graduation, haircut, interview, lesson, meeting, optician, party, physio,
  practice, recital, rehearsal, reservation, reunion, seminar, session, standup, therapy, vet,
  webinar, wedding, workshop
`);

/** Nouns that usually end a compound, so a verb before them is a modifier: "client call notes". */
export const COMPOUND_HEADS = parseWordSet(`
  account, address, agenda, app, application, appointment, appt, bill, bottle, box, button, card,
  case, center, centre, charger, checklist, class, club, code, company, confirmation, contract,
  cost, date, day, deadline, deck, details, doc, document, draft, email, estimate, fee, feedback,
  file, form, group, guide, guy, history, instructions, invite, issue, job, kit, label, letter,
  link, list, log, meeting, message, note, number, page, paper, payment, plan, policy, process,
  project, proposal, question, quote, receipt, reminder, report, request, result, schedule,
  service, session, settings, sheet, shop, slide, slip, slot, status, store, summary, template,
  ticket, time, tool, voucher
`);

/** Nouns that contain a verb, in the singular. */
export const COMPOUND_NOUNS = parseWordSet(`
  airport pick, amazon order, amazon return, answer key, apple pay, apple watch, background check,
  bake sale, bank transfer, best buy, bird feed, blog post, blood test, body wash, book bag,
  book club, book fair, book report, book shelf, book store, book token, bubble wrap, bug fix,
  call center, call centre, car meet, car wash, cell phone, check book, chicken feed, clear tape,
  cling wrap, code review, coloring book, colouring book, conference call, contact details,
  contact info, contact lens, contact lenses, contact number, contact solution, cook book,
  copy paper, credit check, cut flower, daycare drop, daycare pick, dog walk, driving test,
  drop cloth, dry cleaner, dry cleaning, dry shampoo, dust bag, dust pan, dust sheet, email account,
  email address, engagement ring, eye test, face wash, file folder, flash drive, food order,
  gift wrap, google drive, grocery order, grocery pick, grocery pickup, grocery run, hair cut,
  hand soap, hand wash, hard drive, health check, help desk, help page, holiday pay, key ring,
  lesson plan, library book, light bulb, maternity pay, meal plan, meter read, mobile phone,
  nursery drop, nursery pick, oil change, oil filter, online order, open day, open house,
  order confirmation, order form, order number, order status, paint brush, paint brushes,
  paint roller, paint sample, pay check, pay raise, pay rise, pay slip, pay stub,
  performance review, phone bill, phone call, phone case, phone charger, phone contract,
  phone number, phone plan, phone screen, plant food, plant pot, plastic wrap, play date, pork chop,
  post box, post office, practice exam, practice paper, practice question, practice test,
  print cartridge, pull request, repair kit, repair shop, research paper, return address,
  return flight, return label, return ticket, ring binder, school drop, school pick, school pickup,
  school play, school run, search bar, service charge, sick pay, sleep mask, sleep study,
  sleep tracker, start date, study group, study guide, study note, swim bag, swim class,
  swim goggles, swim kit, swim lesson, swim meet, swim suit, tax refund, tax return, test drive,
  test kit, test result, test strip, text book, text message, track meet, travel adapter,
  video call, voice message, wash bag, wash cloth, watch battery, watch strap, water bill,
  water bottle, water filter, water heater, water meter, wedding ring, wish list, work call,
  work email, work phone
`);

/** Pairs that name one thing, and are never split. */
export const FIXED_PAIRS = parseWordSet(`
  arts and crafts, bed and breakfast, cash and carry, click and collect, drag and drop,
  find and replace, fish and chips, fruit and veg, gin and tonic, grab and go, half and half,
  health and safety, import and export, mac and cheese, macaroni and cheese, meet and greet,
  mom and dad, mum and dad, park and ride, pick and mix, plug and play, q and a, salt and pepper,
  salt and vinegar, search and replace, show and tell, stop and shop, terms and conditions,
  wait and see, wash and go
`);

/** After "go to" one of these, buying something is part of the same task. */
export const SHOP_NOUNS = parseWordSet(`
  bakery, chemist, grocery, mall, market, pharmacy, shop, shops, store, supermarket
`);

export const MEAL_NOUNS = parseWordSet(
  `breakfast, brunch, dinner, lunch, supper`,
);

/** Places that name a whole errand. */
export const ERRAND_NOUNS = parseWordSet(
  `bank, chemist, dmv, library, pharmacy, supermarket`,
);
