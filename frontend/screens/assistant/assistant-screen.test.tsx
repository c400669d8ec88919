import {
  askAssistantContract,
  MAX_EVENT_ID_COUNT,
  type Answer,
} from '@quadhop/domain/assistant/contracts';
import { EMPTY_QUERY } from '@quadhop/domain/assistant/query';
import { CAMPUS } from '@quadhop/domain/campus';
import { AppError } from '@quadhop/domain/errors/app-error';
import { buildEvent, buildUser } from '@quadhop/domain/testing/builders';
import { HOUR_MS, MINUTE_MS } from '@quadhop/domain/time/durations';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../testing/press-button';
import { advanceTime, renderApp } from '../../testing/render-app';
import {
  createTestServices,
  type TestServiceOptions,
  type TestServices,
} from '../../testing/test-services';

const EVENT = buildEvent();
const SHARING_USER = buildUser({ shareLocationWithAssistant: true });
const ANSWER: Answer = {
  text: 'I found 1 match for jazz.',
  citedEventIds: [EVENT.id],
  reasonByEventId: { [EVENT.id]: 'Says “bebop”' },
  isLocationRequired: false,
  suggestions: ['Show more'],
  query: { ...EMPTY_QUERY, subjects: [[{ kind: 'topic', value: 'jazz' }]] },
};

async function renderAssistant(options: TestServiceOptions = {}): Promise<TestServices> {
  const services = createTestServices({
    ...options,
    documents: { events: [EVENT], ...options.documents },
  });
  services.functions.setHandler(askAssistantContract, () => ANSWER);
  await renderApp(services, { tab: 'Assistant' });
  return services;
}

async function sendMessage(message = 'jazz'): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Message'), message);
  await pressButton('Send');
}

function getRequests(services: TestServices) {
  return services.functions.getRequests(askAssistantContract);
}

function failCalls(services: TestServices): void {
  services.functions.setHandler(askAssistantContract, () => {
    throw new AppError('unreachable', 'the call timed out');
  });
}

describe('replies', () => {
  it('labels the reply and gives the reason for its event', async () => {
    await renderAssistant();
    await sendMessage();
    expect(screen.getByText('AI assistant')).toBeOnTheScreen();
    expect(screen.getByText(ANSWER.text)).toBeOnTheScreen();
    expect(screen.getByText('Says “bebop”')).toBeOnTheScreen();
  });

  it('opens the source of a cited event', async () => {
    const services = await renderAssistant();
    await sendMessage();
    fireEvent.press(screen.getByRole('link', { name: `View source for ${EVENT.title}` }));
    expect(services.system.openUrl).toHaveBeenCalledWith(EVENT.sourceUrl);
  });

  it('shows a later cancellation on the cited card', async () => {
    const services = await renderAssistant();
    await sendMessage();
    await act(async () =>
      services.database.setDocuments('events', [{ ...EVENT, status: 'cancelled' }]),
    );
    await advanceTime(0);
    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });

  it('says when a cited event was deleted', async () => {
    const services = await renderAssistant();
    await sendMessage();
    await act(async () => services.database.deleteDocument('events', EVENT.id));
    await advanceTime(0);
    expect(screen.getByText('This event is no longer available.')).toBeOnTheScreen();
  });
});

describe('requests', () => {
  it('sends an example request', async () => {
    const services = await renderAssistant();
    await pressButton('Free food tonight');
    expect(getRequests(services)).toMatchObject([{ message: 'Free food tonight' }]);
  });

  it('sends a suggestion with the query of the previous reply', async () => {
    const services = await renderAssistant();
    await sendMessage();
    await pressButton('Show more');
    expect(getRequests(services)[1]).toMatchObject({
      message: 'Show more',
      previousQuery: ANSWER.query,
    });
  });

  it('does not continue a request from an hour ago', async () => {
    const services = await renderAssistant();
    await sendMessage();
    jest.setSystemTime(Date.now() + HOUR_MS);
    await sendMessage('tomorrow');
    expect(getRequests(services)[1]?.previousQuery).toBeNull();
  });

  it('stops suggesting follow-ups to a request from an hour ago', async () => {
    await renderAssistant();
    await sendMessage();
    jest.setSystemTime(Date.now() + HOUR_MS);
    await advanceTime(MINUTE_MS);
    expect(screen.queryByRole('button', { name: 'Show more' })).not.toBeOnTheScreen();
  });

  it('includes events beyond the first eight days', async () => {
    const laterEvent = buildEvent({ id: 'later', startAt: new Date('2027-01-29T20:00:00-08:00') });
    const services = await renderAssistant({ documents: { events: [EVENT, laterEvent] } });
    await sendMessage();
    expect(getRequests(services)[0]?.eventIds).toEqual([EVENT.id, 'later']);
  });

  it('sends at most the allowed number of event ids', async () => {
    const events = Array.from({ length: MAX_EVENT_ID_COUNT + 1 }, (_, index) =>
      buildEvent({ id: `event-${index}` }),
    );
    const services = await renderAssistant({ documents: { events } });
    await sendMessage();
    expect(getRequests(services)[0]?.eventIds).toHaveLength(MAX_EVENT_ID_COUNT);
  });

  it('keeps a message that is too long and does not send it', async () => {
    const services = await renderAssistant();
    await sendMessage('x'.repeat(501));
    expect(screen.getByText('Use at most 500 characters. This has 501.')).toBeOnTheScreen();
    expect(getRequests(services)).toEqual([]);
  });
});

describe('location sharing', () => {
  it('sends no location by default', async () => {
    const services = await renderAssistant();
    await sendMessage();
    expect(getRequests(services)[0]).not.toHaveProperty('location');
  });

  it('sends the location after the member turns sharing on', async () => {
    const services = await renderAssistant();
    fireEvent(screen.getByLabelText('Share my location'), 'valueChange', true);
    await advanceTime(0);
    await sendMessage();
    expect(getRequests(services)[0]?.location).toEqual(CAMPUS.center);
  });

  it('stops sending the location before the server has stored the change', async () => {
    const services = await renderAssistant({ user: SHARING_USER });
    jest.spyOn(services.database, 'updateUser').mockReturnValue(new Promise(() => undefined));
    fireEvent(screen.getByLabelText('Share my location'), 'valueChange', false);
    await sendMessage();
    expect(getRequests(services)[0]).not.toHaveProperty('location');
  });

  it('opens Settings when the permission is blocked', async () => {
    const services = await renderAssistant({ user: SHARING_USER, locationPermission: 'blocked' });
    await pressButton('Open Settings, To find events near you');
    expect(services.system.openSettings).toHaveBeenCalled();
  });
});

describe('failures', () => {
  it('labels a failed reply', async () => {
    failCalls(await renderAssistant());
    await sendMessage();
    expect(screen.getByText('AI assistant')).toBeOnTheScreen();
    expect(screen.getByText(/We can’t reach Quadhop/)).toBeOnTheScreen();
  });

  it('does not search a list whose later events failed to load', async () => {
    const services = createTestServices({ documents: { events: [EVENT] } });
    const subscribeToQuery = services.database.subscribeToQuery.bind(services.database);
    jest.spyOn(services.database, 'subscribeToQuery').mockImplementation((query, observer) => {
      if (query.collection !== 'events' || !query.limit) return subscribeToQuery(query, observer);
      observer.onError(new AppError('unreachable', 'the listener failed'));
      return () => undefined;
    });
    await renderApp(services, { tab: 'Assistant' });
    await sendMessage();
    expect(screen.getByText(/We can’t reach Quadhop/)).toBeOnTheScreen();
    expect(getRequests(services)).toEqual([]);
  });

  it('retries with the same message id', async () => {
    const services = await renderAssistant();
    failCalls(services);
    await sendMessage();
    await pressButton('Try again');
    const [firstRequest, secondRequest] = getRequests(services);
    expect(secondRequest).toEqual(firstRequest);
  });

  it('keeps the draft and sends nothing offline', async () => {
    const services = await renderAssistant();
    await act(async () => services.setOnline(false));
    await sendMessage('jazz');
    expect(screen.getByText('Reconnect to ask the assistant')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('jazz');
  });
});

describe('daily limit', () => {
  function renderWithUsage(date: string, messageCount: number): Promise<TestServices> {
    const usage = { id: 'member', date, messageCount };
    return renderAssistant({ documents: { assistantUsage: [usage] } });
  }

  it('shows the messages left', async () => {
    await renderWithUsage('2027-01-15', 2);
    expect(screen.getByText('28 left today')).toBeOnTheScreen();
  });

  it('ignores the count of an earlier day', async () => {
    await renderWithUsage('2027-01-14', 30);
    expect(screen.getByText('30 left today')).toBeOnTheScreen();
  });

  it('explains the limit and sends nothing', async () => {
    const services = await renderWithUsage('2027-01-15', 30);
    await sendMessage();
    expect(screen.getByText(/You’ve used today’s 30 messages/)).toBeOnTheScreen();
    expect(getRequests(services)).toEqual([]);
  });
});

describe('history', () => {
  it('survives a cold start', async () => {
    const services = await renderAssistant();
    await sendMessage();
    screen.unmount();
    await renderApp(services, { tab: 'Assistant' });
    expect(screen.getByText(ANSWER.text)).toBeOnTheScreen();
  });

  it('is cleared after a confirmation', async () => {
    await renderAssistant();
    await sendMessage();
    await pressButton('Clear history');
    await pressButton('Clear chat');
    expect(screen.queryByText(ANSWER.text)).not.toBeOnTheScreen();
  });
});
