import type { Mailer } from '@timesheet/server/ports/mailer';

type Message = Parameters<Mailer['send']>[0];

export interface Mailbox extends Mailer {
  /** Oldest first. */
  readonly messages: Message[];
}

/** Keeps mail in memory instead of sending it. */
export function createMailbox(): Mailbox {
  const messages: Message[] = [];
  return {
    messages,
    send(message): Promise<void> {
      messages.push(message);
      return Promise.resolve();
    },
  };
}
