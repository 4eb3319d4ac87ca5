export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Where links in a mail lead. It comes from the settings: a request's Host header could be anyone's. */
  publicUrl(): string;
  send(mail: Mail): Promise<unknown>;
}

export const resetMail = (to: string, link: string): Mail => ({
  to,
  subject: 'Choose a new password',
  text: [
    'To choose a new password for Sensor Installation Registration, open this link:',
    link,
    'It works once, for an hour. If you did not ask for it, ignore this mail: your password stays as it is.',
  ].join('\n\n'),
});
