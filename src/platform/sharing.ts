/** A file below `CACHE_DIRECTORY`; Android can share no other. The recipient sees its name. */
export interface SharedFile {
  path: string;
  mimeType: string;
}

export interface MailDraft {
  recipient: string;
  subject: string;
  body: string;
  attachment: SharedFile;
}

export interface Sharing {
  /** Opens the system's share sheet. Android can report 'dismissed' after a file was sent. */
  shareFile(file: SharedFile): Promise<'shared' | 'dismissed'>;
  /** Opens a prefilled mail draft. Neither phone reports whether the user sends it. */
  composeMail(draft: MailDraft): Promise<'opened' | 'noMailAccount'>;
}
