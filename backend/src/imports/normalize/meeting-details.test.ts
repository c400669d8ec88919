import { expect, test } from 'vitest';

import { removeMeetingDetails, removeMeetingSentences } from './meeting-details';

const GOOGLE_DIVIDER = `-::${'~:'.repeat(20)}:-`;
const GOOGLE_LINES =
  'Join with Google Meet: https://meet.google.com/abc\n\nLearn more about Meet at: https://help.example';
const TEAMS_DIVIDER = '_'.repeat(80);
const TEAMS_LINES = `Microsoft Teams Need help?\nPasscode: aB3\n${'_'.repeat(32)}\nDial in by phone`;

test.each([
  GOOGLE_LINES,
  `${GOOGLE_DIVIDER}\n${GOOGLE_LINES}\n\nPlease do not edit this section.\n${GOOGLE_DIVIDER}`,
  `${TEAMS_DIVIDER}\n${TEAMS_LINES}\n${TEAMS_DIVIDER}`,
  '----( Video Call )----\n[FaceTime]\nhttps://facetime.apple.com/join#v=1\n---===---',
  'Join at https://stanford.zoom.us/j/5550100?pwd=abc',
  'Join with Google Meet: https://meet.google.com/abc-defg-hij',
  'https://teams.microsoft.com/l/meetup-join/19',
  'Meeting ID: 555 0100 0199',
  'Passcode: oak tree',
  'Passcode 271828',
  'Password:\n271828',
  'The password is acorn',
  'One tap mobile +16505550100,,5550100#',
  'Or dial 650-555-0100 PIN: 271828#',
])('removes %j from a description', (details) => {
  expect(removeMeetingSentences(`A talk.\n\n${details}\n\nAll are welcome.`)).toBe(
    'A talk.\n\nAll are welcome.',
  );
});

test('keeps the other sentences of the paragraph', () => {
  expect(removeMeetingSentences('A talk. Join at https://zoom.us/j/1. Bring a pen.')).toBe(
    'A talk. Bring a pen.',
  );
});

test.each([
  'Learn to use a password manager.',
  'A Zoom link is sent after you register at https://forms.example/1',
  'Design your own enamel pin and take it home.',
])('keeps %j', (description) => {
  expect(removeMeetingSentences(description)).toBe(description);
});

test('keeps the rest of a location', () => {
  expect(removeMeetingDetails('Room 104 / https://zoom.us/j/1 (passcode: 2718)')).toBe('Room 104');
});
