import { ApiError } from '@/services/api/api-error';
import { assistantNoticeRecord, chatRecord } from '@/services/assistant/chat-records';
import { askQuestion, clearChat, listExchanges } from '@/services/assistant/chat-service';
import { listCitedPassages } from '@/services/assistant/cited-passages';
import { getTranslator } from '@/services/localization/translator';
import { signInAs } from '@/test/support/account';
import { createTestPhone, restartPhone } from '@/test/support/test-phone';

const QUESTION = 'How can I be patient in hardship?';
const UNMATCHED_QUESTION = 'xylophone bluetooth firmware';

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

test('a passage is sent with its translation', async () => {
  const { phone, answerQuestion } = await createPhone();
  await askQuestion(phone, { question: 'Explain 112:2' });
  expect(answerQuestion.mock.calls[0][0].passages).toEqual([
    { reference: 'quran:112:2', title: 'Al-Ikhlas 112:2', text: 'Allah, the Eternal Refuge.' },
  ]);
});

test('a hadith is sent with its source collections', async () => {
  const { phone, answerQuestion } = await createPhone();
  await askQuestion(phone, { question: 'How do I control my anger?' });
  expect(answerQuestion.mock.calls[0][0].passages).toContainEqual(
    expect.objectContaining({ reference: 'hadith:arbain:16', text: expect.stringMatching(/\n.*Bukhari/) }),
  );
});

describe('before the notice is accepted', () => {
  test('asking requires it', async () => {
    expect(await askQuestion(createTestPhone(), { question: QUESTION })).toBe('noticeRequired');
  });

  test('nothing is sent', async () => {
    const phone = createTestPhone();
    const answerQuestion = jest.spyOn(phone.api, 'answerQuestion');
    await askQuestion(phone, { question: QUESTION });
    expect(answerQuestion).not.toHaveBeenCalled();
  });

  test('nothing is stored', async () => {
    expect(await askAndGetExchange(createTestPhone())).toBeUndefined();
  });

  test('a question asked offline is not sent, even if the connection returns at once', async () => {
    const phone = createTestPhone();
    const answerQuestion = jest.spyOn(phone.api, 'answerQuestion');
    phone.network.setOnline(false);
    await askQuestion(phone, { question: QUESTION, onStored: () => phone.network.setOnline(true) });
    expect(answerQuestion).not.toHaveBeenCalled();
  });
});

test('accepting the notice also covers later questions', async () => {
  const phone = createTestPhone();
  await askQuestion(phone, { question: QUESTION, acceptsNotice: true });
  expect(await askQuestion(phone, { question: QUESTION })).toBe('asked');
});

test.each([0, 201])('a question of %i characters is refused', async (length) => {
  const { phone } = await createPhone();
  await expect(askQuestion(phone, { question: 'a'.repeat(length) })).rejects.toThrow('expected 1 to 200');
});

test('a question of 200 characters is answered', async () => {
  const { phone } = await createPhone();
  expect(await askAndGetExchange(phone, QUESTION.padEnd(200, '?'))).toMatchObject({ status: 'answered' });
});

test('a question without a match has the status noPassages', async () => {
  const { phone } = await createPhone();
  expect(await askAndGetExchange(phone, UNMATCHED_QUESTION)).toMatchObject({ status: 'noPassages' });
});

test('the server is not called when retrieval finds nothing', async () => {
  const { phone, answerQuestion } = await createPhone();
  await askQuestion(phone, { question: UNMATCHED_QUESTION });
  expect(answerQuestion).not.toHaveBeenCalled();
});

test('a reply changes no earlier exchange', async () => {
  const { phone } = await createPhone();
  const firstExchange = await askAndGetExchange(phone, UNMATCHED_QUESTION);
  await askQuestion(phone, { question: QUESTION });
  expect(await listExchanges(phone)).toMatchObject([firstExchange, { question: QUESTION }]);
});

test('a retry removes only the exchange that it replaces', async () => {
  const { phone } = await createPhone();
  const { id } = await askAndGetExchange(phone);
  await askQuestion(phone, { question: UNMATCHED_QUESTION });
  await askQuestion(phone, { question: QUESTION, replacedId: id });
  expect(await listExchanges(phone)).toMatchObject([{ question: UNMATCHED_QUESTION }, { question: QUESTION }]);
});

test('a reply that could not be saved is no longer pending', async () => {
  const { phone } = await createPhone();
  const onStored = () => (phone.keyValueStore.isWriteFailing = true);
  await askQuestion(phone, { question: QUESTION, onStored }).catch(() => {});
  expect(await listExchanges(phone)).toMatchObject([{ status: 'unavailable' }]);
});

test('an imported question without a reply is not listed', async () => {
  const { phone } = await createPhone();
  await phone.repository.update(chatRecord, () => [{ id: '1', role: 'user', text: QUESTION, citations: [], at: 0 }]);
  expect(await listExchanges(phone)).toEqual([]);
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
