import { markSchedulePhrases } from '../schedule/markSchedulePhrases';
import { isWord, joinTokens } from '../tokens/token';
import { tokenize } from '../tokens/tokenize';
import { markFillerPhrases } from './markFillerPhrases';

function getUnmarkedText(line) {
  return joinTokens(
    markFillerPhrases(markSchedulePhrases(tokenize(line))).filter(isWord),
  );
}

test.each([
  'okay so I really need to',
  "I've also got to",
  'gotta',
  'I should probably',
  "I'm going to have to",
  'can you please',
  "don't forget to",
  'I must not forget to',
  'what I need to do is',
  'I have a ton of stuff to do I need to',
  'remind me tomorrow to',
  'set an alarm to remind me to',
  'create a reminder for me to',
  'reminder:',
  'on my to do list add',
])('marks the opening "%s"', opening => {
  expect(getUnmarkedText(`${opening} wash the car`)).toBe('wash the car');
});

test.each([
  'please',
  'as well',
  'I guess',
  'for me thanks',
  "so I don't forget",
  'please remind me',
  'set a reminder for that',
  'so put it on my list',
])('marks the ending "%s"', ending => {
  expect(getUnmarkedText(`wash the car ${ending}`)).toBe('wash the car');
});

test.each([
  'add ironing to my list of chores',
  'could you pop ironing onto my spring task list',
  'I want ironing added to my to-do list',
  'ironing needs to go on the calendar',
  'update my to do list with ironing',
  'create an event called ironing',
])('marks the request around the task in "%s"', line => {
  expect(getUnmarkedText(line)).toBe('ironing');
});

test.each([
  'first aid kit',
  'well pump repair',
  'say thanks',
  'check mum is okay',
  'I must not snack',
  'I have no stamps',
  'tell Sam I need to leave early',
  'print the forms I need to sign',
  'ask if the kids need to bring lunch',
  'add Sam to the guest list',
  'add salt to the soup',
  'put the chicken in the oven',
  'set the alarm before leaving',
  'set up alert for low stock',
  'set a meeting with the caterer',
  'send a reminder to Bob',
  'make a to do list',
])('marks nothing in "%s"', line => {
  expect(getUnmarkedText(line)).toBe(line);
});
