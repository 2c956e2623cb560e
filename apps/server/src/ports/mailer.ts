export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects when the mail was not accepted; it is then tried again later. */
  send(mail: Mail): Promise<void>;
}
