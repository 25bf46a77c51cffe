import { DEFAULT_TYPE_IDS } from '../taskTypes/taskType';

// The lists have different lengths, so their combination repeats only after years of letters.

export const FIRST_SALUTATION = 'Hello,';

export const SALUTATIONS = [
  'Dear friend,',
  'Hello again,',
  'Good to see you,',
  'Hello, you,',
  'Hello from the shelf,',
];

export const COUNT_SENTENCES = [
  (things: string) => `You finished ${things} this week.`,
  (things: string) => `I kept count, so you didn’t have to: ${things}, done.`,
  (things: string) => `This week you saw ${things} through to the end.`,
  (things: string) => `I sat nearby while you finished ${things} this week.`,
  (things: string) =>
    `You set down ${things} this week that you’d been carrying.`,
  (things: string) => `The week is over, and you finished ${things} in it.`,
  (things: string) =>
    `I was thinking about your week. You took care of ${things}.`,
];

export const TYPE_SENTENCES = [
  (subject: string) => `You gave your care to ${subject}.`,
  (subject: string) => `It was a week for ${subject}.`,
  (subject: string) => `I noticed you made room for ${subject}.`,
];

export const TYPE_SUBJECTS: Record<string, string> = {
  [DEFAULT_TYPE_IDS.Chores]: 'things around the home',
  [DEFAULT_TYPE_IDS.Work]: 'your work',
  [DEFAULT_TYPE_IDS.Contact]: 'keeping in touch',
  [DEFAULT_TYPE_IDS.Errands]: 'errands',
  [DEFAULT_TYPE_IDS.Other]: 'things of your own',
};

export const FULLEST_DAY_SENTENCES = [
  (day: string, things: string) =>
    `${day} was your fullest day, with ${things}.`,
  (day: string, things: string) =>
    `On ${day} alone you did ${things}, and my tail never stopped.`,
  (day: string, things: string) =>
    `Your fullest day was ${day}: ${things}, one at a time.`,
  (day: string, things: string) =>
    `I hope you slept well after ${day}, which held ${things}.`,
];

export const CHARM_SENTENCES = [
  (charm: string) =>
    `The little ${charm} has settled in on the shelf. I think it likes it here.`,
  (charm: string) =>
    `I keep going back to look at the ${charm} you brought home.`,
  (charm: string) =>
    `I dusted the ${charm} for you. It catches the morning light.`,
  (charm: string) =>
    `The cat has taken a liking to your ${charm}. I’m keeping watch.`,
  (charm: string) => `The tanuki is very proud of the ${charm}, and so am I.`,
  (charm: string) => `I took my nap under the ${charm}. It’s a good spot.`,
];

export const REST_SENTENCES = [
  'Some days were quiet. I liked those too.',
  'There was time to rest as well, and I was glad of it.',
  'Thank you for the slow days too. They’re part of the week.',
];

export const EVERY_DAY_SENTENCES = [
  'You did a little every day. Remember that resting counts as well.',
  'Each day held something. Take a breath whenever you need one.',
];

export const CLOSINGS = [
  'Let’s keep to your pace.',
  'Whatever comes next, we’ll take it one thing at a time.',
  'There’s no hurry. I’ll be here.',
  'What you did was enough.',
  'Be as kind to yourself as you are to me.',
];

export const SIGN_OFFS = [
  'Right beside you,',
  'With a slow wag,',
  'Warmly,',
  'Yours, from the sunny spot,',
];
