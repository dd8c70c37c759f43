import { act, fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { ApiError } from '@/services/api/api-error';
import { FIXED_ANSWER } from '@/test/support/api';
import { renderApp } from '@/test/support/render-app';
import { pressButton, pressControl } from '@/test/support/screen-actions';
import { createTestPhone } from '@/test/support/test-phone';

const QUESTION = 'How can I be patient in hardship?';
const NOTICE_TITLE = 'Before your first question';
const ANSWER_PATTERN = new RegExp(FIXED_ANSWER);

async function sendQuestion(question = QUESTION) {
  fireEvent.changeText(screen.getByLabelText('Your question'), question);
  await pressButton('Send');
}

async function renderAnswer(phone = createTestPhone()) {
  await renderApp('/assistant', phone);
  await sendQuestion();
  await pressButton('Ask');
}

async function renderOfflineFailure() {
  const phone = createTestPhone();
  phone.network.setOnline(false);
  await renderApp('/assistant', phone);
  await sendQuestion();
  return phone;
}

test('acceptance check 12: offline, a question gives "Assistant needs internet; try verse search"', async () => {
  await renderOfflineFailure();
  expect(screen.getByText('Assistant needs internet; try verse search')).toBeOnTheScreen();
});

test('a failure carries the question to Search', async () => {
  await renderOfflineFailure();
  await pressButton('Search verses');
  expect([screen.getPathname(), screen.getSearchParams()]).toEqual(['/assistant/search', { query: QUESTION }]);
});

test('a failure carries the question to Search again after the search was edited', async () => {
  await renderOfflineFailure();
  await pressButton('Search verses');
  fireEvent.changeText(screen.getByLabelText('Search the Qur’an'), 'mercy');
  await pressControl('tab', 'Ask');
  await pressButton('Search verses');
  expect(screen.getByLabelText('Search the Qur’an')).toHaveDisplayValue(QUESTION);
});

test('a retry shows the answer', async () => {
  const phone = await renderOfflineFailure();
  act(() => phone.network.setOnline(true));
  await pressButton('Try again');
  await pressButton('Ask');
  expect(screen.getByText(ANSWER_PATTERN)).toBeOnTheScreen();
});

test('a retry does not repeat the question', async () => {
  await renderOfflineFailure();
  await pressButton('Try again');
  expect(screen.getAllByText(QUESTION)).toHaveLength(1);
});

test.each([
  ['rate_limited', /busy right now/],
  ['no_answer', /do not answer this/],
  ['scholar_required', /Please ask a scholar/],
])('the error %s is explained', async (code, expectedText) => {
  const phone = createTestPhone();
  jest.spyOn(phone.api, 'answerQuestion').mockRejectedValue(new ApiError(code));
  await renderAnswer(phone);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an answer is labelled as not a fatwa', async () => {
  await renderAnswer();
  expect(screen.getByText(/not a fatwa/)).toBeOnTheScreen();
});

test('a citation opens its verse', async () => {
  const phone = createTestPhone();
  const answerQuestion = jest.spyOn(phone.api, 'answerQuestion');
  await renderAnswer(phone);
  const [, surah, ayah] = answerQuestion.mock.calls[0][0].passages[0].reference.split(':');
  await pressButton(/^Source 1/);
  expect(screen.getPathnameWithParams()).toBe(`/reader?surah=${surah}&ayah=${ayah}`);
});

describe('while a reply is pending', () => {
  beforeEach(async () => {
    const phone = createTestPhone();
    jest.spyOn(phone.api, 'answerQuestion').mockReturnValue(new Promise(() => {}));
    await renderAnswer(phone);
  });

  test('the chat says so', () => {
    expect(screen.getByText('Reading the verses and hadith…')).toBeOnTheScreen();
  });

  test('the field is empty', () => {
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
  });

  test('another question cannot be sent', () => {
    fireEvent.changeText(screen.getByLabelText('Your question'), 'And gratitude?');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

test('a suggested question is asked with one tap', async () => {
  await renderApp('/assistant');
  await pressButton('How should I treat my parents?');
  await pressButton('Ask');
  expect(screen.getByText(ANSWER_PATTERN)).toBeOnTheScreen();
});

test('the notice appears only once', async () => {
  await renderAnswer();
  await sendQuestion('What is gratitude?');
  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});

test('declining the notice keeps the typed question', async () => {
  await renderApp('/assistant');
  await sendQuestion();
  await pressButton('Cancel');
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue(QUESTION);
});

describe('when the question cannot be saved', () => {
  beforeEach(async () => {
    const phone = await renderApp('/assistant');
    phone.keyValueStore.isWriteFailing = true;
    await sendQuestion();
    await pressButton('Ask');
  });

  test('a message says so', () => {
    expect(screen.getByText(/That was not saved/)).toBeOnTheScreen();
  });

  test('the field keeps it', () => {
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue(QUESTION);
  });
});

test('a question over the limit is refused with its length', async () => {
  await renderApp('/assistant');
  await sendQuestion('a'.repeat(201));
  expect(screen.getByText('Too long: 201 of 200 characters')).toBeOnTheScreen();
});

test('clearing the chat returns to the suggestions', async () => {
  await renderAnswer();
  await pressButton('Clear chat');
  await pressButton('Clear');
  expect(screen.getByText('Try asking')).toBeOnTheScreen();
});
