/** Sends each of `messages` with the history so far, as the app does, and returns the last response. */
export async function askAssistant(member, ...messages) {
  const history = [];
  let response;
  for (const message of messages) {
    ({ body: response } = await member.api.post('/assistant/chat').send({ message, history }).expect(200));
    history.push({ role: 'user', text: message }, { role: 'assistant', text: response.reply });
  }
  return response;
}
