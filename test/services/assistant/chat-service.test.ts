import { ApiError } from '@/services/api/api-error';
import { assistantNoticeRecord } from '@/services/assistant/chat-records';
import { askQuestion, clearChat, listExchanges } from '@/services/assistant/chat-service';
import { listCitedPassages } from '@/services/assistant/cited-passages';
import { getTranslator } from '@/services/localization/translator';
import { signInAs } from '@/test/support/account';
import { createTestPhone, restartPhone } from '@/test/support/test-phone';

const QUESTION = 'How can I be patient in hardship?';

async function createPhone(locale = 'en-ID') {
  const phone = createTestPhone({ locale });
  await phone.repository.update(assistantNoticeRecord, () => true);
  return { phone, answerQuestion: jest.spyOn(phone.api, 'answerQuestion') };
}

async function askAndGetExchange(phone, question = QUESTION) {
  await askQuestion(phone, { question });
  return (await listExchanges(phone)).at(-1);
}

test('the request has only the question, the language and five passages', async () => {
  const { phone, answerQuestion } = await createPhone();
  await askQuestion(phone, { question: ` ${QUESTION}\n` });
  const passage = { reference: expect.any(String), title: expect.any(String), text: expect.any(String) };
  expect(answerQuestion).toHaveBeenCalledWith(
    { question: QUESTION, language: 'en', passages: Array(5).fill(passage) },
    undefined,
  );
});

test('the request has the token when signed in', async () => {
  const { phone, answerQuestion } = await createPhone();
  await signInAs(phone);
  await askQuestion(phone, { question: QUESTION });
  expect(answerQuestion.mock.calls[0][1]).toMatch(/^token-/);
});

test('nothing is sent or stored before the notice is accepted', async () => {
  const phone = createTestPhone();
  const answerQuestion = jest.spyOn(phone.api, 'answerQuestion');
  expect(await askQuestion(phone, { question: QUESTION })).toBe('noticeRequired');
  expect([answerQuestion.mock.calls, await listExchanges(phone)]).toEqual([[], []]);
});

test('the server is not called when retrieval finds nothing', async () => {
  const { phone, answerQuestion } = await createPhone();
  expect(await askAndGetExchange(phone, 'xylophone bluetooth firmware')).toMatchObject({ status: 'noPassages' });
  expect(answerQuestion).not.toHaveBeenCalled();
});

describe.each(['en', 'id'] as const)('suggested question in %s', (language) => {
  test.each(['patience', 'parents', 'remembrance', 'anger'] as const)('%s finds passages', async (topic) => {
    const { phone } = await createPhone(`${language}-ID`);
    const exchange = await askAndGetExchange(phone, getTranslator(language)(`assistant.suggestions.${topic}`));
    expect(exchange.citations.length).toBeGreaterThanOrEqual(3);
  });
});

test.each([
  ['timeout', 'unavailable'],
  ['unreachable', 'unavailable'],
  ['model_refused', 'unavailable'],
  ['model_output_invalid', 'unavailable'],
  ['rate_limited', 'rateLimited'],
  ['no_answer', 'noAnswer'],
  ['scholar_required', 'scholarRequired'],
] as const)('the error %s gives the status %s', async (code, status) => {
  const { phone, answerQuestion } = await createPhone();
  answerQuestion.mockRejectedValue(new ApiError(code));
  expect(await askAndGetExchange(phone)).toMatchObject({ status });
});

test.each([[[]], [['quran:111:1']]])('an answer with the citations %j is discarded', async (citations) => {
  const { phone, answerQuestion } = await createPhone();
  answerQuestion.mockResolvedValue({ answer: 'Unsupported.', citations });
  expect(await askAndGetExchange(phone)).toMatchObject({ status: 'unavailable', text: '' });
});

test('the history survives a restart', async () => {
  const { phone } = await createPhone();
  const exchange = await askAndGetExchange(phone);
  expect(await listExchanges(restartPhone(phone))).toEqual([exchange]);
});

test('a reply that a restart interrupted is unavailable', async () => {
  const { phone, answerQuestion } = await createPhone();
  answerQuestion.mockReturnValue(new Promise(() => {}));
  await new Promise<void>((onStored) => askQuestion(phone, { question: QUESTION, onStored }));
  expect(await listExchanges(restartPhone(phone))).toMatchObject([{ status: 'unavailable' }]);
});

test('a reply that arrives after the chat was cleared is dropped', async () => {
  const { phone } = await createPhone();
  await askQuestion(phone, { question: QUESTION, onStored: () => clearChat(phone) });
  expect(await listExchanges(phone)).toEqual([]);
});

test('the history keeps the latest 50 questions', async () => {
  const { phone } = await createPhone();
  phone.network.setOnline(false);
  for (let index = 0; index < 52; index++) await askQuestion(phone, { question: `Question ${index}` });
  const exchanges = await listExchanges(phone);
  expect([exchanges.length, exchanges[0].question]).toEqual([50, 'Question 2']);
});

test('cited passages come from the bundled database, with their routes', async () => {
  const references = ['quran:2:153', 'quran:2:999', 'hadith:arbain:1', 'hadith:unknown:1'];
  expect(await listCitedPassages(createTestPhone().contentDatabase, references, 'en')).toMatchObject([
    { title: 'Al-Baqarah 2:153', translation: expect.stringContaining('patience'), href: '/reader?surah=2&ayah=153' },
    { translation: expect.stringContaining('intention'), href: '/hadith/arbain/1' },
  ]);
});
