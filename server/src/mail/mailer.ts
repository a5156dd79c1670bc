export interface MailOptions {
  /** The plain-text alternative of the HTML body. */
  text?: string;
  /** The Message-ID header. A retry reuses it, so that a receiver can discard a duplicate. */
  messageId?: string;
  /** The target of one-click unsubscribe (RFC 8058). */
  unsubscribeUrl?: string;
}

export interface Mailer {
  /** Makes one attempt, and resolves when the mail is accepted for delivery. */
  send(recipient: string, subject: string, html: string, options?: MailOptions): Promise<void>;
}
