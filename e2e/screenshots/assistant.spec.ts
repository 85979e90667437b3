import { createChapterMembers, createMember } from '../../test/support/fixtures';
import { expect, test } from '../support/test';

async function openAssistant(app, email) {
  await app.open(email);
  await app.pressButton(/^Assistant$/);
}

async function sendMessage(app, text) {
  await app.fillField('Message', text);
  await app.pressButton(/^Send$/);
}

/** Captures each conversation in a new chat. */
async function captureConversations({ app, page }, messagesByName) {
  for (const [name, messages] of Object.entries(messagesByName)) {
    for (const message of messages) {
      await Promise.all([page.waitForResponse('**/assistant/chat'), sendMessage(app, message)]);
      await expect(page.getByLabel('The assistant is typing')).toHaveCount(0);
    }
    await app.capture(`assistant-${name}`);
    await app.pressButton('New chat');
  }
}

// The first question trains the model, which on a busy machine can outlast the app's timeout.
test.beforeAll(async () => (await createMember()).api.post('/assistant/chat', { message: 'hello' }));

test('assistant for a leader', async ({ app, page }) => {
  await app.open('meera@example.com');
  await app.expectText('Biz Score');
  await app.capture('assistant-button');
  await app.pressButton(/^Assistant$/);
  await app.capture('assistant-start-leader');
  await captureConversations(
    { app, page },
    {
      conversation: ['need a CA in pune', 'thank priya for 2.5 lakh'],
      figures: ['How do I reach Silver?', 'my summary this financial year'],
      drafts: [
        'met venkatanarasimha yesterday on zoom about exports',
        'refer Sanjay Bhosale 98220 12345 to सुनीता for gift packs',
      ],
      choices: ['thank rahul for 10 crore', 'Rahul Mehta', 'referrals since Diwali'],
      lists: ['open referrals', 'who expires soon'],
      'one-to-one-suggestions': ['whom should I meet next?'],
      guidance: ['what is the GST rate on services', 'what makes a strong profile'],
    },
  );
});

test('assistant states', async ({ app }) => {
  await openAssistant(app, 'priya@example.com');
  await app.capture('assistant-start-member');

  await app.setAirplaneMode(true);
  await app.fillField('Message', 'When is the next meeting?');
  await app.capture('assistant-offline');
  await app.setAirplaneMode(false);

  await app.failRequests('/assistant/chat');
  await app.pressButton(/^Send$/);
  await app.expectText('Not sent');
  await app.fillField('Message', 'I met a prospect who needs printed cartons. '.repeat(44));
  await app.capture('assistant-error-long-message');

  await app.stallRequests('/assistant/chat');
  await app.fillField('Message', '');
  await app.pressButton('Retry');
  await app.capture('assistant-typing');
});

test('assistant for an expired member', async ({ app, page }) => {
  await openAssistant(app, 'anil@example.com');
  await app.capture('assistant-start-expired');
  await captureConversations({ app, page }, { expired: ['thank priya for 50k', 'who is the treasurer'] });
});

test('a saved draft', async ({ app }) => {
  const [member] = await createChapterMembers({}, { fullName: 'Dev Patel' });
  await openAssistant(app, member.email);
  await sendMessage(app, 'thank dev for 50k');
  await app.pressButton('Review and save');
  await app.pressButton('Send thank-you');
  await app.pressButton(/^Back$/);
  await app.pressButton(/^Assistant$/);
  await app.expectText('Saved · view it');
  await app.capture('assistant-draft-saved');
});
