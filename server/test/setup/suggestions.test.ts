import { expect, test } from 'vitest';

import { respondWithText } from '../support/model-mock.js';
import { startModel, startServer } from '../support/test-server.js';

const ANSWERS = { language: 'en', goals: ['screenTime', 'worship'], audience: 'child' };
const SUGGESTION = { limits: { social: 5, messaging: 30, games: 720 }, reason: 'Start gently.' };

async function requestSuggestion(modelOutput: string, answers: object = ANSWERS) {
  const { model } = await startModel(respondWithText(modelOutput));
  const server = await startServer({ model });
  return server.post('/setup/suggestions', answers);
}

test.each([
  ['plain JSON', JSON.stringify(SUGGESTION)],
  ['a code fence', `\`\`\`json\n${JSON.stringify(SUGGESTION)}\n\`\`\``],
  ['JSON after reasoning', `<think>{maybe}</think>${JSON.stringify(SUGGESTION)}`],
])('returns three limits and a reason from %s', async (_name, output) => {
  expect((await requestSuggestion(output)).json()).toEqual(SUGGESTION);
});

test.each([0, -5, 32, 725, 7.5, '30', null])('rejects a suggested limit of %j minutes', async (games) => {
  const response = await requestSuggestion(JSON.stringify({ ...SUGGESTION, limits: { ...SUGGESTION.limits, games } }));
  expect(response.json().code).toBe('model_output_invalid');
});

test('rejects output that is not JSON', async () => {
  expect((await requestSuggestion('One hour each.')).json().code).toBe('model_output_invalid');
});

test("rejects a field that is not one of the wizard's answers", async () => {
  const response = await requestSuggestion(JSON.stringify(SUGGESTION), { ...ANSWERS, installedApps: [] });
  expect(response.statusCode).toBe(400);
});

test("asks for the reason in the user's language", async () => {
  const { model, requests } = await startModel(respondWithText(JSON.stringify(SUGGESTION)));
  await (await startServer({ model })).post('/setup/suggestions', { ...ANSWERS, language: 'id' });
  expect(requests[0]?.body.messages[0]?.content).toContain('in Indonesian');
});
