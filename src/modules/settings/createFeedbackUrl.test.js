import { createFeedbackUrl } from './createFeedbackUrl';

test('reserved characters in the subject stay text', () => {
  const url = createFeedbackUrl({ recipient: '', subject: 'a&cc=b #1?', body: '' });

  expect(url).toBe('mailto:?subject=a%26cc%3Db%20%231%3F&body=');
});

test('line breaks in the body become CRLF', () => {
  const url = createFeedbackUrl({ recipient: 'team@example.com', subject: '', body: 'a\nb' });

  expect(url).toBe('mailto:team@example.com?subject=&body=a%0D%0Ab');
});
