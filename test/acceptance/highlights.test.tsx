import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import {
  fillField,
  openAdminArea,
  pickDateOrTime,
  pressButton,
  pressTab,
  submitWithLostResponse,
  waitForPersistedCache,
} from '../support/actions';
import { dropRequest, interceptRequests, stallRequest } from '../support/fakeNetwork';
import { createChapterMembers, createMember, getApiUrl, getDateFromToday, runSql } from '../support/fixtures';
import { addHighlight } from '../support/highlightFixtures';
import { PICKED_PHOTO } from '../support/photoFixtures';
import { renderApp, restartApp } from '../support/renderApp';

const createPresident = () => createMember({ role: 'president' });

async function openHighlights(leader) {
  const dependencies = await renderApp(leader);
  await openAdminArea('Highlights');
  return dependencies;
}

async function startHighlight(title) {
  await pressButton('New highlight');
  await fillField('Title', title);
}

async function saveHighlight(title) {
  await pressButton(/^Save/);
  await screen.findByRole('button', { name: `Actions for ${title}` });
}

async function findFirstSlideTitle() {
  const slide = await screen.findByLabelText(/, highlight 1 of 2$/);
  return slide.props.accessibilityLabel.split(',')[0];
}

it('acceptance check 5: a plain member has no Admin tab, and the API and the database refuse their write', async () => {
  const member = await createMember();
  const directInsert = `
    set local role mandali_member;
    set local mandali.member_id = '${member.id}';
    insert into highlights (id, chapter_id, title, caption, starts_on, ends_on, active, created_by)
    values (gen_random_uuid(), '${member.chapterId}', 'Title', '', current_date, current_date, true, '${member.id}')`;

  await renderApp(member);

  await screen.findByText('No chapter updates yet');
  expect(screen.queryByRole('tab', { name: 'Admin' })).toBeNull();
  await expect(addHighlight(member)).rejects.toThrow('answered 403');
  await expect(runSql(directInsert)).rejects.toThrow('violates row-level security');
});

it('acceptance check 6: a President’s two highlights appear on Home, in another order after a reload', async () => {
  const president = await createPresident();
  const dependencies = await openHighlights(president);
  for (const title of ['Annual dinner', 'Pitch workshop']) {
    await startHighlight(title);
    await saveHighlight(title);
  }
  await pressButton('Back');
  await pressTab('Home');

  const firstTitle = await findFirstSlideTitle();
  const { items } = await president.api.get('/highlights');
  const [first, second] = items[0].title === firstTitle ? items : items.reverse();
  expect(screen.getByLabelText(`${second.title}, highlight 2 of 2`)).toBeOnTheScreen();

  await waitForPersistedCache(president, JSON.stringify([first.id, second.id]));
  restartApp(dependencies);

  expect(await findFirstSlideTitle()).toBe(second.title);
});

describe('the editor', () => {
  it('opens from a leader’s empty Home and previews the title as it is typed', async () => {
    await renderApp(await createPresident());

    await pressButton('Add a highlight for your chapter');
    await fillField('Title', 'Annual dinner');

    expect(await screen.findByText('Annual dinner')).toBeOnTheScreen();
  });

  it('returns to Scheduled after saving a highlight that starts later', async () => {
    await openHighlights(await createPresident());
    await startHighlight('Annual dinner');

    await pickDateOrTime('First day', getDateFromToday(40));
    await saveHighlight('Annual dinner');

    expect(screen.getByRole('tab', { name: 'Scheduled' })).toBeSelected();
  });

  it('keeps a highlight’s duration when its first day moves past its last day', async () => {
    const president = await createPresident();
    await openHighlights(president);
    await startHighlight('Annual dinner');

    await pickDateOrTime('First day', getDateFromToday(40));
    await saveHighlight('Annual dinner');

    const { items } = await president.api.get('/highlights?state=scheduled');
    expect(items).toMatchObject([{ endsOn: getDateFromToday(54) }]);
  });

  it('saves one highlight with the later title when it is edited after a lost response', async () => {
    const president = await createPresident();
    await openHighlights(president);
    await startHighlight('Anual dinner');
    await submitWithLostResponse('Save highlight');

    await fillField('Title', 'Annual dinner');
    await saveHighlight('Annual dinner');

    expect((await president.api.get('/highlights')).items).toMatchObject([{ title: 'Annual dinner' }]);
  });

  it('moves a highlight to Off when Active is switched off', async () => {
    const president = await createPresident();
    await addHighlight(president);
    await openHighlights(president);

    await pressButton('Edit Visitors’ Day');
    fireEvent(await screen.findByLabelText('Active'), 'valueChange', false);
    await saveHighlight('Visitors’ Day');

    expect(await screen.findByText('Turned off')).toBeOnTheScreen();
  });
});

describe('a highlight’s menu', () => {
  async function chooseAction(label) {
    const president = await createPresident();
    await addHighlight(president);
    await openHighlights(president);
    await pressButton('Actions for Visitors’ Day');
    await pressButton(label);
  }

  it('duplicates it with new dates', async () => {
    await chooseAction('Duplicate');
    await pressButton('Save highlight');

    await screen.findByText('Ends in 14 days');
    expect(screen.getAllByLabelText('Edit Visitors’ Day')).toHaveLength(2);
  });

  it('deletes it', async () => {
    await chooseAction('Delete');

    expect(await screen.findByText('Nothing is live')).toBeOnTheScreen();
  });
});

describe('a highlight’s photo', () => {
  async function openEditorWithPhotoPicker() {
    const president = await createPresident();
    const dependencies = await openHighlights(president);
    dependencies.photoPicker.pickPhoto.mockResolvedValue(PICKED_PHOTO);
    await startHighlight('Annual dinner');
    return { president, ...dependencies };
  }

  async function saveAndGetImageUrl(president) {
    await saveHighlight('Annual dinner');
    return (await president.api.get('/highlights')).items[0].imageUrl;
  }

  it('can be retried after a failed upload, with the form intact', async () => {
    const { president } = await openEditorWithPhotoPicker();
    interceptRequests(dropRequest);
    await pressButton('Gallery');
    await screen.findByText(/^The photo didn’t upload/);

    interceptRequests();
    await pressButton('Retry upload');

    expect(await saveAndGetImageUrl(president)).toMatch(/^\/images\//);
  });

  it('is saved when Save is pressed during the upload', async () => {
    const { president } = await openEditorWithPhotoPicker();
    interceptRequests(async (request, forward) => {
      if (request.url.endsWith('/images')) await screen.findByRole('button', { name: 'Save highlight', busy: true });
      return forward();
    });

    await pressButton('Gallery');
    await screen.findByLabelText('Photo upload');

    expect(await saveAndGetImageUrl(president)).toMatch(/^\/images\//);
  });

  it('is not discarded without a question while it uploads', async () => {
    const { photoPicker, dialogs } = await openHighlights(await createPresident());
    photoPicker.pickPhoto.mockResolvedValue(PICKED_PHOTO);
    await pressButton('New highlight');
    interceptRequests(stallRequest);
    await pressButton('Gallery');
    await screen.findByLabelText('Photo upload');

    await pressButton('Close');

    expect(dialogs.confirm).toHaveBeenCalledWith(expect.objectContaining({ confirmLabel: 'Discard' }));
  });

  it('stays, with a link to Settings, when camera access is refused', async () => {
    const { president, photoPicker, links } = await openEditorWithPhotoPicker();
    await pressButton('Gallery');
    await screen.findByLabelText('Remove photo');
    photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });

    await pressButton('Camera');
    await pressButton(/Open Settings/);

    expect(links.openSettings).toHaveBeenCalled();
    expect(await saveAndGetImageUrl(president)).toMatch(/^\/images\//);
  });

  it('is prefetched to the disk cache by Home', async () => {
    const prefetch = jest.spyOn(Image, 'prefetch');
    const { president } = await openEditorWithPhotoPicker();
    await pressButton('Gallery');
    await screen.findByLabelText('Remove photo');

    const imageUrl = await saveAndGetImageUrl(president);

    await waitFor(() => expect(prefetch).toHaveBeenCalledWith(`${getApiUrl()}${imageUrl}?size=slide`, 'disk'));
  });
});

it('opens a slide in full and shares its whole caption', async () => {
  const [president, member] = await createChapterMembers({ role: 'president' }, {});
  await addHighlight(president, { caption: 'Bring a guest\nDoors open at 7 am' });
  const { sharing } = await renderApp(member);

  await pressButton('Visitors’ Day, highlight 1 of 1');
  await pressButton('Share');

  expect(sharing.shareText).toHaveBeenCalledWith('Visitors’ Day\n\nBring a guest\nDoors open at 7 am\n\nTest Chapter');
});
