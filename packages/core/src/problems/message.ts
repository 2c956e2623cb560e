import type { Wordings } from './wording';

export const messageProblems = {
  bad_attachment: {
    status: 400,
    en: 'Only a photo or a PDF can be attached.',
    fr: 'Seuls une photo ou un PDF peuvent être joints.',
  },
  attachment_too_large: {
    status: 413,
    en: 'An attachment can be at most {megabytes} MB.',
    fr: 'Une pièce jointe ne peut pas dépasser {megabytes} Mo.',
  },
  // Not 429, which the outbox would retry with the whole file every minute.
  attachment_quota_exceeded: {
    status: 409,
    en: 'You can send {megabytes} MB of attachments a day. Try again tomorrow.',
    fr: 'Vous pouvez envoyer {megabytes} Mo de pièces jointes par jour. Réessayez demain.',
  },
} as const satisfies Wordings;
