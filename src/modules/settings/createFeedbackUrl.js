/** Returns a `mailto:` URL as in RFC 6068. An empty `recipient` leaves the address field blank. */
export function createFeedbackUrl({ recipient, subject, body }) {
  const address = encodeURIComponent(recipient).replace('%40', '@');
  const encodedBody = encodeURIComponent(body.replace(/\n/g, '\r\n'));
  return `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
}
