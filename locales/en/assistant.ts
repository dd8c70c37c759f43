export const assistant = {
  welcome: {
    heading: 'Ask about the Qur’an and hadith',
    body: 'Every answer shows the verses and hadith it is drawn from, so you can read them yourself.',
    suggestions: 'Try asking',
  },
  suggestions: {
    patience: 'How can I be patient in hardship?',
    parents: 'How should I treat my parents?',
    remembrance: 'Why should I remember Allah?',
    anger: 'How do I control my anger?',
  },
  question: 'Your question',
  placeholder: 'Ask a question',
  send: 'Send',
  tooLong: 'Too long: {{length}} of {{maximum}} characters',
  pending: 'Reading the verses and hadith…',
  notFatwa: 'AI answer, not a fatwa',
  openCitation: 'Source {{number}}: {{title}}. {{translation}}',
  offline: 'You are offline. Verse search still works.',
  searchVerses: 'Search verses',
  unavailable: 'Assistant needs internet; try verse search',
  rateLimited: 'The assistant is busy right now. Please ask again later.',
  noPassages: {
    title: 'No verse or hadith matches this question',
    body: 'Try other words, or name one topic, such as patience or charity.',
  },
  noAnswer: {
    title: 'The verses and hadith found do not answer this',
    body: 'Try asking another way, or read the search results yourself.',
  },
  scholarRequired: {
    title: 'Please ask a scholar',
    body: 'This question needs a ruling, which only a qualified scholar can give.',
  },
  notice: {
    title: 'Before your first question',
    body: 'Your question, the app’s language and up to five matching verses and hadith go to Jeda’s server, which passes them to an AI provider. If you are signed in, the server also sees which account is asking.\n\nJeda’s server does not keep your questions, but the provider may, so leave out names and private details. Your chat is saved only on this phone.',
    accept: 'Ask',
  },
  clear: {
    action: 'Clear chat',
    confirm: 'Clear',
    title: 'Clear this chat?',
    body: 'All questions and answers are removed from this phone.',
  },
};
