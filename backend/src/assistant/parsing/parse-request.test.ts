import { afterEach, describe, expect, it, vi } from 'vitest';

import { describeQuery } from '../reply/describe-query';
import { answerMessages } from '../testing/test-request';

function getUnderstanding(messages: string | string[], now?: Date): string | null {
  const { query } = answerMessages(messages, [], now && { now });
  return query && describeQuery(query);
}

afterEach(() => vi.unstubAllEnvs());

describe('times', () => {
  it.each([
    ['anything tmrw morning?', 'events tomorrow in the morning'],
    ['what has already started', 'events right now'],
    ['job hunting rn, anything coming up', 'careers'],
    ['whats on rn', 'events right now'],
    ['monday after 8', 'events on Mon, Jan 18 after 8:00 PM'],
    ['monday morning after 8', 'events on Mon, Jan 18 in the morning after 8:00 AM'],
    ['sunday 2-5', 'events on Sun, Jan 17 between 2:00 PM and 5:00 PM'],
    ['sunday from 10 to 1', 'events on Sun, Jan 17 between 10:00 AM and 1:00 PM'],
    ['tuesday 9-11am', 'events on Tue, Jan 19 between 9:00 AM and 11:00 AM'],
    ['i have class until 4 on tuesday', 'events on Tue, Jan 19 after 4:00 PM'],
    ['next friday', 'events on Fri, Jan 22'],
    ['feb 3', 'events on Wed, Feb 3'],
    ['anything on 1/20', 'events on Wed, Jan 20'],
    ['anything on the 2nd', 'events on Tue, Feb 2'],
    ['jan 20-22', 'events from Jan 20 to Jan 22'],
    ['monday or wednesday', 'events on Mon, Jan 18 or on Wed, Jan 20'],
    ['in the next two hours', 'events in the next 2 hours'],
    ['anything before noon', 'events tomorrow before 12:00 PM'],
    ['morning yoga', 'yoga in the morning'],
  ])('reads "%s"', (message, expectedText) => {
    expect(getUnderstanding(message)).toBe(expectedText);
  });

  it.each(['UTC', 'Asia/Tokyo', 'Pacific/Honolulu'])('reads a date the same in %s', (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect(getUnderstanding('jan 15')).toBe('events today');
  });

  it('reads a date early in the year as next year in December', () => {
    expect(getUnderstanding('jan 4', new Date('2027-12-30T12:00:00-08:00'))).toBe(
      'events on Tue, Jan 4',
    );
  });
});

describe('subjects', () => {
  it.each([
    ['hoops', 'basketball'],
    ['vollyball', 'volleyball'],
    ['any tlaks on machine lerning', 'AI talks'],
    ['pottery', 'pottery'],
    ['AI or climate talks', 'AI talks or climate talks'],
    ['art and music', 'art or music'],
    ['talks about water', '“water” talks'],
    ['im broke, whos feeding me', 'free food'],
    ['free pizza', 'free pizza'],
    ['events for film aficionados', 'films'],
    ['want to learn about investing', 'finance'],
    ['need mates to study with', 'study sessions'],
    ['chess, is there a class', 'chess classes'],
    ['yooo musiccc', 'music'],
    ['is there a magic show', '“magic” performances'],
    ['free lunch', 'free lunch'],
    ['anti-racism talks', '“racism” talks'],
    ['free bfast', 'free breakfast'],
    ['whats shaking tonight', 'events tonight'],
    ['free concerts', 'free music'],
    ['im free tomorrow, any music?', 'music tomorrow'],
    ['gluten-free food', 'gluten-free food'],
  ])('reads "%s"', (message, expectedText) => {
    expect(getUnderstanding(message)).toBe(expectedText);
  });

  it.each(['whats the weather tomorrow', 'when does the library close', 'thanks!', '???'])(
    'finds no request in "%s"',
    (message) => {
      expect(getUnderstanding(message)).toBeNull();
    },
  );
});

describe('places', () => {
  it.each([
    ['near memchu', 'events within 10 minutes’ walk of Memorial Church'],
    ['within 5 min of tressider', 'events within 5 minutes’ walk of Tresidder Memorial Union'],
    ['im at green, whats close?', 'events within 10 minutes’ walk of Green Library'],
    ['talks at the law school', 'talks at Stanford Law School'],
    ['within 1 min of maples', 'events within 1 minute’s walk of Maples Pavilion'],
    ['law talks', 'law talks'],
    ['green energy', 'climate'],
  ])('reads "%s"', (message, expectedText) => {
    expect(getUnderstanding(message)).toBe(expectedText);
  });
});

describe('negation', () => {
  it.each([
    ['anything but sports', 'events, leaving out sports'],
    ['no parties or talks', 'events, leaving out parties or talks'],
    ['i cant sit through a lecture', 'events, leaving out talks'],
    ['go out tonight, but no parties', 'events tonight, leaving out parties'],
    ['not much of a party animal', 'events, leaving out parties'],
    ['sunday, not a morning person', 'events on Sun, Jan 17, leaving out anything in the morning'],
    ['lectures bore me', 'events, leaving out talks'],
    ['no sports stuff or parties', 'events, leaving out sports or parties'],
    ['any talks, no cap', 'talks'],
    ['no parties just music', 'music, leaving out parties'],
    ['non-classical music', 'music, leaving out classical music'],
    ['music but not on sunday', 'music, leaving out anything on Sun, Jan 17'],
    ['talks that arent at maples', 'talks, leaving out anything at Maples Pavilion'],
    ['nothing to do tonight, any parties?', 'parties tonight'],
  ])('reads "%s"', (message, expectedText) => {
    expect(getUnderstanding(message)).toBe(expectedText);
  });
});

describe('follow-ups', () => {
  it.each([
    [['music tonight', 'what about tomorrow'], 'music tomorrow'],
    [['music tonight', 'how about sports'], 'sports tonight'],
    [['talks this week', 'just the AI ones'], 'AI talks this week'],
    [['talks this week', 'any with free food?'], 'talks with free food this week'],
    [['whats on tonight', 'anything later?'], 'events tonight after 9:00 PM'],
    [['music tonight', 'and sunday?', 'not jazz'], 'music on Sun, Jan 17, leaving out jazz'],
    [['talks near me', 'green'], 'talks within 10 minutes’ walk of Green Library'],
    [['music tomorrow', 'and the day after?'], 'music on Sun, Jan 17'],
    [
      ['music near me', 'im in the green basement right now'],
      'music within 10 minutes’ walk of Green Library',
    ],
    [['music tonight', 'yoga on monday'], 'yoga on Mon, Jan 18'],
    [['music tonight', 'whats happening on monday'], 'events on Mon, Jan 18'],
  ])('reads %j', (messages, expectedText) => {
    expect(getUnderstanding(messages)).toBe(expectedText);
  });
});
