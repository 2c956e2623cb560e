import { readFileSync } from 'node:fs';
import { ROLES, type Role } from '@timesheet/core/roles';
import type { Mail } from '@timesheet/server/ports/mailer';
import { COMPANY_NAME, emailOf, FACES, PASSWORD, PROFILES } from '../demo/cast';

const SHOWN_MAILS = 50;
const STYLE = readFileSync(new URL('dev-page.css', import.meta.url), 'utf8');

const PITCHES: Record<Role, string> = {
  admin: 'Sets up people, sites and rates',
  manager: 'Plans the week and validates hours',
  payroll: 'Locks periods and exports them',
  employee: 'Clocks in and ticks tasks; best in a narrow window',
  client: 'Validates the hours worked at Norda Logistics',
};

const escapeHtml = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

function renderRole(role: Role): string {
  return `<a class="row" href="/dev/as/${role}">
    <b>${role}</b><span>${PROFILES[FACES[role]].name}<small>${PITCHES[role]}</small></span></a>`;
}

function renderMail({ to, subject, text }: Mail, index: number): string {
  const body = escapeHtml(text).replace(/https?:\/\/\S+/g, '<a href="$&">$&</a>');
  return `<details ${index === 0 ? 'open' : ''}>
    <summary>${escapeHtml(subject)}<small>To ${escapeHtml(to)}</small></summary><p>${body}</p></details>`;
}

export function renderDevPage(mails: Mail[]): string {
  const latest = mails.slice(-SHOWN_MAILS).reverse().map(renderMail).join('');
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Timesheet Planning: development</title>
<link rel="icon" href="/icons/icon.svg">
<style>${STYLE}</style>
<header>
  <img src="/icons/icon.svg" alt="" width="40" height="40">
  <h1>Timesheet Planning<small>This page exists in development only</small></h1>
</header>
<main>
  <section>
    <h2>Open ${COMPANY_NAME} as</h2>
    <div class="card">${ROLES.map(renderRole).join('')}</div>
    <small>Or sign in as ${emailOf(FACES.admin)}. Everyone’s password is “${PASSWORD}”.</small>
    <div class="card"><a class="row" href="/dev/as/newcomer">
      <b>New</b><span>Sign up your own company<small>Starts empty</small></span></a></div>
  </section>
  <section>
    <h2>Mailbox <a href="/dev">Refresh</a></h2>
    <div class="card">${latest || '<p class="empty">No mail yet. Invites and password resets arrive here.</p>'}</div>
  </section>
</main>
</html>`;
}
