import type { Wordings } from './wording';

export const billingProblems = {
  nothing_to_bill: {
    status: 409,
    en: 'There is nothing left to bill for these dates.',
    fr: 'Il ne reste rien à facturer pour ces dates.',
  },
  bill_rate_missing: {
    status: 409,
    en: 'Some hours at {client} have no bill rate. Set one first.',
    fr: 'Des heures chez {client} n’ont pas de taux de facturation. Définissez-le d’abord.',
  },
  too_many_invoices: {
    status: 400,
    en: 'Xero imports at most {max} invoices at a time.',
    fr: 'Xero importe au plus {max} factures à la fois.',
  },
  nobody_to_remind: {
    status: 409,
    en: 'No user of this client has entries to validate.',
    fr: 'Aucun utilisateur de ce client n’a de pointage à valider.',
  },
  just_reminded: {
    status: 409,
    en: 'This client was reminded less than an hour ago.',
    fr: 'Ce client a été relancé il y a moins d’une heure.',
  },
  reminder_not_sent: {
    status: 409,
    en: 'The reminder cannot be sent: mail is off, or the company’s address is not confirmed yet.',
    fr: 'La relance ne peut pas partir : l’e-mail est désactivé, ou l’adresse de l’entreprise n’est pas confirmée.',
  },
} as const satisfies Wordings;
