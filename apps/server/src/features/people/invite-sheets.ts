import { codeLink } from '@timesheet/core/accounts/links';
import { qrPath } from '@timesheet/core/accounts/qr-path';
import { ApiError } from '@timesheet/core/api/error';
import type { InviteSheets } from '@timesheet/core/api/people';
import { createFormat } from '@timesheet/core/format';
import type { Language } from '@timesheet/core/languages';
import type { Instant } from '@timesheet/core/time/instants';
import { dateIn } from '@timesheet/core/time/zones';
import type { Content } from 'pdfmake/interfaces';
import { createPdfBody, PDF_TYPE } from '../../files/pdf';
import type { Context } from '../../http/context';
import type { Download } from '../../http/download';
import { hashCode } from '../accounts/codes';

const WORDS = {
  en: {
    file: 'Invites',
    lead: 'See your schedule and clock your hours on your phone.',
    scan: '1. Point your phone’s camera at this code',
    type: 'Or open this address and type the code below:',
    choose: '2. Choose a password',
    signIn: '3. From then on, sign in with that password and',
    limit: 'Keep this sheet to yourself. Its code works once, until',
  },
  fr: {
    file: 'Invitations',
    lead: 'Consultez votre planning et pointez vos heures sur votre téléphone.',
    scan: '1. Visez ce code avec l’appareil photo de votre téléphone',
    type: 'Ou ouvrez cette adresse et saisissez le code ci-dessous :',
    choose: '2. Choisissez un mot de passe',
    signIn: '3. Ensuite, connectez-vous avec ce mot de passe et',
    limit: 'Gardez cette feuille pour vous. Son code est valable une fois, jusqu’au',
  },
};

interface Invitee {
  name: string;
  email: string | null;
  signInName: string | null;
  language: Language;
  expiresAt: Instant;
  code: string;
}

function sheetOf({ company }: Context, invitee: Invitee, origin: string): Content[] {
  const words = WORDS[invitee.language];
  const format = createFormat(invitee.language, company, company.timeZone);
  const { size, path } = qrPath(codeLink(origin, 'invite', invitee.code));
  const step = (text: string): Content => ({ text, fontSize: 14, bold: true, marginTop: 26 });
  const toType = (text: string): Content => ({
    text,
    fontSize: 20,
    characterSpacing: 1,
    marginTop: 8,
  });
  const lastDay = format.date(dateIn(invitee.expiresAt, company.timeZone), 'year');
  return [
    { text: company.name, style: 'muted', fontSize: 14, marginTop: 36 },
    { text: invitee.name, fontSize: 28, bold: true, margin: [0, 4] },
    words.lead,
    step(words.scan),
    { svg: `<svg viewBox="0 0 ${size} ${size}"><path d="${path}"/></svg>`, width: 230 },
    { text: `${words.type}\n${origin}/app/invite`, style: 'muted' },
    toType(invitee.code),
    step(words.choose),
    step(words.signIn),
    toType(invitee.email ?? invitee.signInName ?? ''),
    { text: `${words.limit} ${lastDay}.`, style: 'muted', fontSize: 10, marginTop: 36 },
  ];
}

/** Only hashes are stored, so the caller hands back the codes that it was just given. */
export async function printInvites(
  ctx: Context,
  { codes, origin }: InviteSheets,
): Promise<Download> {
  const holders = await ctx.db
    .selectFrom('oneTimeCodes')
    .innerJoin('users', 'users.id', 'oneTimeCodes.userId')
    .select(['codeHash', 'expiresAt', 'name', 'email', 'signInName', 'language'])
    .where('purpose', '=', 'invite')
    .where('codeHash', 'in', codes.map(hashCode))
    .execute();
  const byHash = new Map(holders.map((holder) => [holder.codeHash, holder]));
  const invitees = codes.flatMap((code) => {
    const holder = byHash.get(hashCode(code));
    return holder ? { ...holder, code } : [];
  });
  if (invitees.length === 0) throw new ApiError('bad_code', { field: 'codes' });

  const { language } = ctx.actor;
  const title = WORDS[language].file;
  const content = invitees.map((invitee, index): Content => ({
    stack: sheetOf(ctx, invitee, ctx.services.settings.publicUrl ?? origin),
    alignment: 'center',
    fontSize: 12,
    pageBreak: index > 0 ? 'before' : undefined,
  }));
  const body = createPdfBody({
    companyName: ctx.company.name,
    title,
    subtitle: ctx.company.name,
    language,
    content,
    handOut: true,
  });
  return { name: `${title.toLowerCase()}.pdf`, type: PDF_TYPE, body };
}
