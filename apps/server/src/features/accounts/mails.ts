import { codeLink } from '@timesheet/core/accounts/links';
import type { Language } from '@timesheet/core/languages';
import type { CompanyContext } from '../../http/context';
import type { Mail } from '../../ports/mailer';
import type { IssuedCode, Purpose } from './codes';

interface Recipient {
  name: string;
  email?: string | null;
  language?: Language;
}

type Warning = 'passwordChanged' | 'emailChanged' | 'twoStepOff';

/** The subject, then the paragraphs. */
type Wording = (company: string, link: string, code: string) => [string, ...string[]];

const GREETINGS: Record<Language, string> = { en: 'Hello', fr: 'Bonjour' };

const WORDINGS: Record<Purpose | Warning, Record<Language, Wording>> = {
  invite: {
    en: (company, link, code) => [
      `Join ${company} on Timesheet Planning`,
      `${company} uses Timesheet Planning for schedules and working hours. Choose your password here:`,
      link,
      `In the phone app, tap “I have an invite code” and enter ${code}`,
      'This invite works once, for 7 days.',
    ],
    fr: (company, link, code) => [
      `Rejoignez ${company} sur Timesheet Planning`,
      `${company} utilise Timesheet Planning pour les plannings et les heures de travail. Choisissez votre mot de passe ici :`,
      link,
      `Dans l’application mobile, touchez « J’ai un code d’invitation » et saisissez ${code}`,
      'Cette invitation est valable une fois, pendant 7 jours.',
    ],
  },
  reset: {
    en: (company, link) => [
      `Reset your password for ${company}`,
      'Choose a new password here, within an hour:',
      link,
      'If you did not ask for this, do nothing: your password stays as it is.',
    ],
    fr: (company, link) => [
      `Réinitialisez votre mot de passe pour ${company}`,
      'Choisissez un nouveau mot de passe ici, dans l’heure :',
      link,
      'Si vous n’avez rien demandé, ne faites rien : votre mot de passe reste inchangé.',
    ],
  },
  confirm: {
    en: (company, link) => [
      'Confirm your e-mail address',
      `Confirm that this address is yours, so that ${company} can invite its whole team:`,
      link,
      'If you did not sign up for Timesheet Planning, do nothing.',
    ],
    fr: (company, link) => [
      'Confirmez votre adresse e-mail',
      `Confirmez que cette adresse est la vôtre, pour que ${company} puisse inviter toute son équipe :`,
      link,
      'Si vous n’avez pas créé de compte sur Timesheet Planning, ne faites rien.',
    ],
  },
  passwordChanged: {
    en: (company) => [
      `Your password for ${company} was changed`,
      'If this was not you, reset your password from the sign-in screen and tell an admin at once.',
    ],
    fr: (company) => [
      `Votre mot de passe pour ${company} a été modifié`,
      'Si ce n’était pas vous, réinitialisez-le depuis l’écran de connexion et prévenez un administrateur sans attendre.',
    ],
  },
  emailChanged: {
    en: (company) => [
      `Your account at ${company} no longer uses this address`,
      'An admin changed it. If you did not expect this, tell your company at once.',
    ],
    fr: (company) => [
      `Votre compte chez ${company} n’utilise plus cette adresse`,
      'Un administrateur l’a modifiée. Si cela vous surprend, prévenez votre entreprise sans attendre.',
    ],
  },
  twoStepOff: {
    en: (company) => [
      `Two-step sign-in is off for your account at ${company}`,
      'If you did not ask for this, change your password and tell an admin at once.',
    ],
    fr: (company) => [
      `La connexion en deux étapes est désactivée pour votre compte chez ${company}`,
      'Si vous ne l’avez pas demandé, changez votre mot de passe et prévenez un administrateur sans attendre.',
    ],
  },
};

/** One mail, or none for a person with no address. */
function compose(
  { name, email, language = 'en' }: Recipient,
  kind: Purpose | Warning,
  ...facts: Parameters<Wording>
): Mail[] {
  const [subject, ...paragraphs] = WORDINGS[kind][language](...facts);
  const text = [`${GREETINGS[language]} ${name},`, ...paragraphs].join('\n\n');
  return email ? [{ to: email, subject, text }] : [];
}

export function codeMails(
  ctx: CompanyContext,
  purpose: Purpose,
  issued: IssuedCode<Recipient>[],
): Mail[] {
  const { publicUrl = '' } = ctx.services.settings;
  return issued.flatMap(({ user, code }) =>
    compose(user, purpose, ctx.company.name, codeLink(publicUrl, purpose, code), code),
  );
}

export function warningMails(
  ctx: CompanyContext,
  warning: Warning,
  recipients: Recipient[],
): Mail[] {
  return recipients.flatMap((recipient) => compose(recipient, warning, ctx.company.name, '', ''));
}
