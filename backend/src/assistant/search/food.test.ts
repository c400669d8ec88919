import { describe, expect, it } from 'vitest';

import { buildTitledEvent } from '../testing/test-request';
import { findFreeFoodOffer } from './food';

function findOffer(description: string, title = 'Weekly Meeting'): string | null {
  return findFreeFoodOffer(buildTitledEvent(title, { vibe: 'talk', description }), false);
}

describe('findFreeFoodOffer', () => {
  it.each([
    'Lunch provided',
    'Burritos are on us',
    'We’ll have bagels',
    'Free Thai food for the first 50',
    'Join us at 11:45 a.m. for lunch',
    'Reception to follow',
    'The dean is springing for sushi',
    'Bring your appetite',
    'Dinner is on the department',
    'Lunch provided, no need to bring your own',
  ])('finds "%s"', (offer) => {
    expect(findOffer(`All are welcome. ${offer}.`)).toBe(offer);
  });

  it.each([
    'Bring your own lunch.',
    'Lunch is not provided.',
    'Snacks will be available for purchase.',
    'Gluten-free cookies, $2 each.',
    'Dinner will be served. Tickets are $40.',
    'Free admission. Food trucks sell tacos outside.',
    'Experts debate free lunch programs.',
    'How free breakfast changes test scores.',
    'Food trucks will be available.',
    'Notebooks provided.',
    'Coffee provided.',
  ])('finds no offer in "%s"', (description) => {
    expect(findOffer(description)).toBeNull();
  });

  it('finds no offer in the title of a talk about free food', () => {
    expect(findOffer('', 'The Myth of the Free Lunch')).toBeNull();
  });

  it('finds an offer that ends the title of a talk', () => {
    expect(findOffer('', 'Compilers in Practice (free pizza)')).toBe('free pizza');
  });

  it.each([
    ['Soup and bread. You won’t be charged.', 'You won’t be charged'],
    ['Burgers cooked to order. Free parking.', null],
    ['Burgers cooked to order. Feel free to stop by.', null],
    ['Cookies, all gluten-free and open to vegans.', null],
  ])('reads the cost of the food event "%s"', (description, expectedOffer) => {
    const event = buildTitledEvent('Gathering', { vibe: 'food', description });
    expect(findFreeFoodOffer(event, false)).toBe(expectedOffer);
  });

  it('counts a drink when drinks are included', () => {
    const event = buildTitledEvent('Morning Hour', { description: 'Free coffee.' });
    expect(findFreeFoodOffer(event, true)).toBe('Free coffee');
  });
});
