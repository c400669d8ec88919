import { AppError } from '@quadhop/domain/errors/app-error';
import {
  findInviteeContract,
  inviteCoHostContract,
  saveEventContract,
} from '@quadhop/domain/hosting/contracts';
import { buildEvent, buildUser, buildVenue } from '@quadhop/domain/testing/builders';
import { buildClub } from '@quadhop/domain/testing/community-builders';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { SONG_SEARCH_DEBOUNCE_MS } from '../../hooks/hosting/use-song-search';
import { getLatestProps, typeText } from '../../testing/hosting-actions';
import { pressButton } from '../../testing/press-button';
import { advanceTime, renderApp } from '../../testing/render-app';
import { createTestServices, type TestServices } from '../../testing/test-services';

const SONG = {
  catalogId: '1',
  title: 'Take Five',
  artist: 'Dave Brubeck',
  url: 'https://music.apple.com/us/song/1',
};

let services: TestServices;

beforeEach(() => {
  services = createTestServices({
    user: buildUser({ id: 'host' }),
    documents: { venues: [buildVenue()] },
  });
  services.functions.setHandler(saveEventContract, ({ eventId, title }) => {
    const event = buildEvent({ id: eventId, title });
    services.database.setDocuments('events', [event]);
    return { shareUrl: event.sourceUrl };
  });
});

function getSaveRequests() {
  return services.functions.getRequests(saveEventContract);
}

function refuseSave(error: AppError): void {
  services.functions.setHandler(saveEventContract, () => Promise.reject(error));
}

async function pickTime(buttonName: RegExp, time: string): Promise<void> {
  await pressButton(buttonName);
  act(() =>
    getLatestProps(services.DateTimePicker).onChange(new Date(`2027-01-15T${time}:00-08:00`)),
  );
}

describe('a new event', () => {
  async function fillForm(): Promise<void> {
    await renderApp(services, { screen: 'EventForm' });
    typeText('Title', 'Rooftop stargazing');
    await pressButton(/^Venue/);
    await pressButton(/^Green Library/);
  }

  it('is published with its flyer and default times, and ends on the share link', async () => {
    await fillForm();
    await pressButton('Add flyer');
    fireEvent.press(screen.getByRole('radio', { name: 'Study' }));
    await pressButton('Publish');
    expect(getSaveRequests()).toMatchObject([
      {
        title: 'Rooftop stargazing',
        vibe: 'study',
        venueId: 'green-library',
        startAt: '2027-01-16T04:00:00.000Z',
        endAt: '2027-01-16T06:00:00.000Z',
        flyerUrl: 'https://media.example/image',
        flyerThumbnailUrl: 'https://media.example/thumbnail',
      },
    ]);
    expect(screen.getByRole('img', { name: 'QR code of the share link' })).toBeOnTheScreen();
  });

  it('shows an error under each missing field', async () => {
    await renderApp(services, { screen: 'EventForm' });
    await pressButton('Publish');
    expect(screen.getByText('Enter a title of at least 3 characters.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a venue.')).toBeOnTheScreen();
  });

  it('is not sent when it ends before it starts', async () => {
    await fillForm();
    await pickTime(/^End time/, '19:00');
    await pressButton('Publish');
    expect(screen.getByText('The end time must be after the start time.')).toBeOnTheScreen();
    expect(getSaveRequests()).toEqual([]);
  });

  it('moves the end with the start', async () => {
    await fillForm();
    await pickTime(/^Start time/, '21:00');
    expect(screen.getByRole('button', { name: 'End time, 11:00 PM' })).toBeOnTheScreen();
  });

  it('takes a typed venue', async () => {
    await fillForm();
    await pressButton(/^Venue/);
    typeText('Search venues or type a place', 'Room 204');
    await pressButton(/^Use “Room 204”/);
    await pressButton('Publish');
    expect(getSaveRequests()).toMatchObject([{ venueId: null, venueText: 'Room 204', lat: null }]);
  });

  it('takes a pinned venue', async () => {
    await fillForm();
    await pressButton(/^Venue/);
    await pressButton(/^Pin on the map/);
    act(() => getLatestProps(services.MapView).onPress?.({ lat: 37.43, lng: -122.17 }));
    await pressButton('Use this spot');
    await pressButton('Publish');
    expect(getSaveRequests()).toMatchObject([{ venueId: null, lat: 37.43, lng: -122.17 }]);
  });

  it('takes a song after one search for a burst of typing', async () => {
    jest.mocked(services.songSearch.search).mockResolvedValue([SONG]);
    await fillForm();
    await pressButton(/^Song/);
    typeText('Search Apple Music', 'ta');
    typeText('Search Apple Music', 'take');
    await advanceTime(SONG_SEARCH_DEBOUNCE_MS);
    await pressButton(/^Take Five/);
    await pressButton('Publish');
    expect(services.songSearch.search).toHaveBeenCalledTimes(1);
    expect(getSaveRequests()).toMatchObject([{ song: SONG }]);
  });

  it('lets a club admin host as the club', async () => {
    services.database.setDocuments('clubs', [
      buildClub({ id: 'jazz', name: 'Jazz Society', adminIds: ['host'] }),
    ]);
    await fillForm();
    await pressButton(/^Host as/);
    await pressButton('Jazz Society');
    await pressButton('Publish');
    expect(getSaveRequests()).toMatchObject([{ clubId: 'jazz' }]);
  });

  it('reports an invitation that fails after publishing', async () => {
    services.functions.setHandler(findInviteeContract, () => ({ displayName: 'Femi' }));
    await fillForm();
    await pressButton(/^Co-hosts/);
    typeText('Their university e-mail', ' Femi@stanford.edu');
    await pressButton('Add co-host');
    await pressButton('Done');
    await pressButton('Publish');
    expect(services.functions.getRequests(inviteCoHostContract)).toMatchObject([
      { email: 'femi@stanford.edu' },
    ]);
    expect(screen.getByText('We couldn’t invite Femi')).toBeOnTheScreen();
  });

  it('invites an address that is still in the field at Done', async () => {
    services.functions.setHandler(findInviteeContract, () => ({ displayName: 'Femi' }));
    await fillForm();
    await pressButton(/^Co-hosts/);
    typeText('Their university e-mail', 'femi@stanford.edu');
    await pressButton('Done');
    expect(screen.getByRole('button', { name: /^Co-hosts, 1 person/ })).toBeOnTheScreen();
  });

  it('is not published without a flyer whose upload failed', async () => {
    jest
      .mocked(services.mediaStore.upload)
      .mockRejectedValueOnce(new AppError('unreachable', 'test'));
    await fillForm();
    await pressButton('Add flyer');
    await pressButton('Publish');
    expect(screen.getByText(/The image didn’t upload/)).toBeOnTheScreen();
    expect(getSaveRequests()).toEqual([]);
  });

  it('waits for a flyer that is still being encoded', async () => {
    jest.mocked(services.imagePicker.pickImage).mockReturnValue(new Promise(() => {}));
    await fillForm();
    await pressButton('Add flyer');
    await pressButton('Uploading flyer…');
    expect(getSaveRequests()).toEqual([]);
  });

  it('deletes the uploads of a removed flyer', async () => {
    await fillForm();
    await pressButton('Add flyer');
    await pressButton('Change flyer');
    await pressButton('Remove flyer');
    expect(jest.mocked(services.mediaStore.remove).mock.calls.flat()).toEqual([
      'https://media.example/image',
      'https://media.example/thumbnail',
    ]);
  });

  it('keeps its eventId across a lost response and a cold start', async () => {
    refuseSave(new AppError('unreachable', 'test'));
    await fillForm();
    await pressButton('Publish');
    screen.unmount();
    await renderApp(services, { screen: 'EventForm' });
    await pressButton('Publish');
    const [firstRequest] = getSaveRequests();
    expect(getSaveRequests()).toEqual([firstRequest, firstRequest]);
  });

  it('offers a new event in place of a draft that a lost response published', async () => {
    services.functions.setHandler(saveEventContract, ({ eventId }) => {
      services.database.setDocuments('events', [buildEvent({ id: eventId })]);
      throw new AppError('unreachable', 'test');
    });
    await fillForm();
    await pressButton('Publish');
    screen.unmount();
    await renderApp(services, { screen: 'EventForm' });
    await pressButton('Start a new event');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  it('leaves no draft once it is published', async () => {
    await fillForm();
    await pressButton('Publish');
    screen.unmount();
    await renderApp(services, { screen: 'EventForm' });
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  it('is emptied by a confirmed discard', async () => {
    await fillForm();
    await pressButton('Discard draft');
    await pressButton('Discard');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  it('cannot be published offline', async () => {
    await fillForm();
    await act(async () => services.setOnline(false));
    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
    expect(screen.getByText(/Publishing needs a connection/)).toBeOnTheScreen();
  });
});

describe('an existing event', () => {
  async function openForm(event = buildEvent({ rsvpCount: 14 })): Promise<void> {
    services.database.setDocuments('events', [event]);
    await renderApp(services, { screen: 'EventForm', params: { eventId: event.id } });
  }

  it('refuses a capacity below the RSVPs', async () => {
    await openForm();
    await pressButton(/^Capacity/);
    typeText('Number of guests', '10');
    await pressButton('Done');
    await pressButton('Save changes');
    expect(screen.getByText('14 people are already going.')).toBeOnTheScreen();
  });

  it('reports a newer edit of a co-host, then saves both edits', async () => {
    refuseSave(new AppError('revisionConflict', 'test'));
    await openForm();
    typeText('Title', 'My title');
    act(() =>
      services.database.setDocuments('events', [
        buildEvent({ description: 'Theirs', revision: 2 }),
      ]),
    );
    await pressButton('Save changes');
    expect(screen.getByText(/Another host changed this event/)).toBeOnTheScreen();
    await pressButton('Save changes');
    expect(getSaveRequests()).toMatchObject([
      { expectedRevision: 1 },
      { expectedRevision: 2, title: 'My title', description: 'Theirs' },
    ]);
  });

  it('shows no form to a member who does not host it', async () => {
    await openForm(buildEvent({ hostId: 'other' }));
    expect(screen.getByText('For hosts only')).toBeOnTheScreen();
  });
});
