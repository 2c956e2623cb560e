/** Where a one-time code is used: the link in a mail, and the QR code on a printed invite. */
export function codeLink(
  origin: string,
  screen: 'invite' | 'reset' | 'confirm',
  code: string,
): string {
  return `${origin}/app/${screen}?code=${code}`;
}
