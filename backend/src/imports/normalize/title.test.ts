import { expect, test } from 'vitest';

import { parseTitle } from './title';

test.each([
  'CANCELED:Sleep Well',
  '(CANCELLED) Sleep Well',
  '[Cancelled] Sleep Well',
  'CANCELED:(Canceled) Sleep Well',
  'Cancelled - Sleep Well',
  '**CANCELLED** Sleep Well',
  'CANCELLED Sleep Well',
])('reads %j as cancelled', (rawTitle) => {
  expect(parseTitle(rawTitle)).toEqual({ title: 'Sleep Well', isCancelled: true });
});

test.each(['Early Cancellation deadline', 'Cancelled Czech Films', 'Cancel Culture: A Debate'])(
  'does not read %j as cancelled',
  (title) => {
    expect(parseTitle(title)).toEqual({ title, isCancelled: false });
  },
);

test('joins the lines of a title', () => {
  expect(parseTitle(' Sleep\n<b>Well</b> ').title).toBe('Sleep Well');
});
