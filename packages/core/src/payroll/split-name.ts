const SUFFIX = /,? (jr|sr|ii|iii|iv)\.?$/i;
const PARTICLE = /^(da|de|del|della|der|des|di|dos|du|la|le|van|von)$/i;

/**
 * Splits `fullName` for payroll software that matches on names. The last name starts at the first
 * particle after the first word, or else is the last word. A generational suffix is omitted.
 */
export function splitName(fullName: string): { firstName: string; lastName: string } {
  const withoutSuffix = fullName.replace(SUFFIX, '');
  const words = (withoutSuffix.includes(' ') ? withoutSuffix : fullName).split(/ +/);
  const particleIndex = words.findIndex((word, index) => index > 0 && PARTICLE.test(word));
  const lastNameIndex = particleIndex === -1 ? words.length - 1 : particleIndex;
  return {
    firstName: words.slice(0, lastNameIndex).join(' '),
    lastName: words.slice(lastNameIndex).join(' '),
  };
}
