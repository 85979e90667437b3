import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, pressControl, pressTab, waitForOfflineData } from '../support/actions';
import { interceptRequests, setAirplaneMode } from '../support/fakeNetwork';
import { createChapter, createChapterMembers, createMember, giveReferral, runSql } from '../support/fixtures';
import { PICKED_PHOTO } from '../support/photoFixtures';
import { renderApp, restartApp } from '../support/renderApp';

const createRoster = () =>
  createChapterMembers(
    { fullName: 'Asha Rao' },
    { fullName: 'Bala Nair', phone: '+919000000871', website: 'https://bala.example.com', category: 'tech' },
    { fullName: 'Chitra Sen' },
  );

/** A member of another chapter, whose business name no other test shares. */
async function createDistantMember() {
  const { id: chapterId } = await createChapter({ name: 'Kochi Coast' });
  return createMember({ chapterId, fullName: 'Devi Menon', city: 'Kochi', businessName: crypto.randomUUID() });
}

async function createMemberWithPhoto() {
  const member = await createMember();
  await runSql(
    `with image as (insert into images (uploaded_by, slide, thumbnail) values ($1, '', '') returning id)
     update members set photo_image_id = (select id from image) where id = $1`,
    [member.id],
  );
  return member;
}

async function typeSearch(text) {
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

async function openDirectory() {
  const [member] = await createRoster();
  const dependencies = await renderApp(member);
  await pressTab('Directory');
  return dependencies;
}

async function restartOffline(member) {
  const dependencies = await renderApp(member);
  await waitForOfflineData(member);
  await setAirplaneMode(true);
  restartApp(dependencies);
}

async function openEditProfile(member) {
  const dependencies = await renderApp(member);
  await pressButton('Your profile');
  await pressButton('Edit profile');
  return dependencies;
}

describe('the directory', () => {
  it('filters the chapter by category', async () => {
    await openDirectory();
    await screen.findByText('3 members');

    await pressTab('Tech');

    expect(await screen.findByText('1 member')).toBeOnTheScreen();
  });

  it('widens a search to every chapter, and names the chapter', async () => {
    const { businessName } = await createDistantMember();
    await openDirectory();

    await typeSearch(businessName);
    await pressButton('Search worldwide');

    expect(await screen.findByRole('button', { name: 'Devi Menon' })).toHaveTextContent(/Kochi Coast/);
  });

  it('keeps the later results when an earlier response arrives after them', async () => {
    await openDirectory();
    let deliverEarlierResponse;
    interceptRequests(async (request, forward) => {
      const response = await forward();
      if (request.url.includes('search=bala')) await new Promise((resolve) => (deliverEarlierResponse = resolve));
      return response;
    });
    await typeSearch('bala');
    await waitFor(() => expect(deliverEarlierResponse).toBeDefined());
    await typeSearch('chitra');
    await screen.findByText('1 member');

    deliverEarlierResponse();
    await act(() => new Promise((resolve) => setTimeout(resolve, 100)));

    expect(screen.getByText('Chitra Sen')).toBeOnTheScreen();
    expect(screen.queryByText('Bala Nair')).toBeNull();
  });

  it('says offline that search needs a connection, and still opens a chapter member', async () => {
    const [member] = await createRoster();
    await restartOffline(member);
    await pressTab('Directory');

    await typeSearch('bala');
    await screen.findByText('Search needs a connection');
    await pressButton('Show my chapter');
    await pressButton('Bala Nair');

    expect(await screen.findByText('+91 90000 00871')).toBeOnTheScreen();
  });
});

describe('a profile', () => {
  it('opens the member’s phone, WhatsApp and website', async () => {
    const { links } = await openDirectory();
    await pressButton('Bala Nair');

    await pressButton('Call');
    await pressButton('WhatsApp');
    await pressControl('link', 'Website');

    expect(links.openUrl.mock.calls.flat()).toEqual([
      'tel:+919000000871',
      'https://wa.me/919000000871',
      'https://bala.example.com',
    ]);
  });

  it('leaves out the actions that have no data', async () => {
    await openDirectory();

    await pressButton('Chitra Sen');

    await screen.findByRole('button', { name: 'Email' });
    expect(screen.queryByText(/^(Call|WhatsApp|Website)$/)).toBeNull();
  });

  it('shares the contact as a vCard', async () => {
    const { sharing } = await openDirectory();
    await pressButton('Bala Nair');

    await pressButton('Share contact');

    expect(sharing.shareTextFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'Bala-Nair.vcf' }));
  });
});

describe('the member picker', () => {
  it('lists a recent member first and only once, offline', async () => {
    const [member, , recentMember] = await createRoster();
    await giveReferral(member, recentMember);
    await restartOffline(member);

    await pressButton('Referral');
    await pressButton(/^Give to:/);

    const texts = await screen.findAllByText(/^(Recent|Your chapter|Asha Rao|Bala Nair|Chitra Sen)$/);
    expect(texts.map(({ props }) => props.children)).toEqual(['Recent', 'Chitra Sen', 'Your chapter', 'Bala Nair']);
  });

  it('finds a member of another chapter', async () => {
    const { businessName } = await createDistantMember();
    await renderApp(await createMember());
    await pressButton('Referral');
    await pressButton(/^Give to:/);

    await typeSearch(businessName);
    await pressButton('Devi Menon');

    expect(await screen.findByRole('button', { name: 'Give to: Devi Menon' })).toBeOnTheScreen();
  });
});

describe('editing the profile', () => {
  it('saves a website that was typed without https://', async () => {
    const { links } = await openEditProfile(await createMember());

    await fillField('Website', 'rao.example.com');
    await pressButton('Save profile');
    await pressControl('link', 'Website');

    expect(links.openUrl).toHaveBeenCalledWith(expect.stringMatching(/^https:\/\/rao\.example\.com/));
  });

  it('saves a photo from the gallery', async () => {
    const member = await createMember();
    const { photoPicker } = await openEditProfile(member);

    photoPicker.pickPhoto.mockResolvedValue(PICKED_PHOTO);

    await pressButton('Gallery');
    await screen.findByLabelText('Your photo');
    await pressButton('Save profile');

    await screen.findByText('Profile saved');
    expect((await member.api.get('/members/me')).photoUrl).toMatch(/^\/images\//);
  });

  it('keeps the photo and links to Settings when camera access is refused', async () => {
    const { photoPicker, links } = await openEditProfile(await createMemberWithPhoto());
    photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });

    await pressButton('Camera');
    await pressButton(/can’t use your camera/);

    expect(links.openSettings).toHaveBeenCalled();
    expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
  });

  it('asks a new member to complete their profile', async () => {
    const member = await createMember({ profileCompletedAt: null });
    await renderApp(member);
    await screen.findByText('Complete your profile');

    await fillField('Speciality', 'Architect');
    await pressButton('Save profile');

    await screen.findByText('Profile saved');
    expect(await member.api.get('/members/me')).toMatchObject({ speciality: 'Architect', isProfileComplete: true });
  });

  it('leaves a reminder on the profile once the member has postponed it', async () => {
    const dependencies = await renderApp(await createMember({ profileCompletedAt: null }));
    await pressButton('Later');

    restartApp(dependencies);
    await pressButton('Your profile');

    await screen.findByText('No testimonials yet');
    expect(screen.getByText('Add your business so members can find you.')).toBeOnTheScreen();
  });

  it('keeps the reminder when the profile is saved without a business', async () => {
    await renderApp(await createMember({ profileCompletedAt: null, businessName: '', speciality: '' }));

    await pressButton('Save profile');
    await pressButton('Your profile');

    await screen.findByText('No testimonials yet');
    expect(screen.getByText('Add your business so members can find you.')).toBeOnTheScreen();
  });

  it('reopens a postponed profile from Home', async () => {
    await renderApp(await createMember({ profileCompletedAt: null }));
    await pressButton('Later');

    await pressButton(/Add your business/);

    expect(await screen.findByLabelText('Business name')).toBeOnTheScreen();
  });
});
