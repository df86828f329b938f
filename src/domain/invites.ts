import type { Timestamp } from './types';

export const INVITE_CODE_LENGTH = 8;

const GROUP_LENGTH = INVITE_CODE_LENGTH / 2;
const INVITE_LINK = /stepwell:\/\/join\/(\w{8})/i;
const SEPARATORS = /[^\p{L}\p{N}]/gu;

export interface Invite {
  code: string;
  expiresAt: Timestamp;
}

/** Returns the code in the invite link that `text` contains, such as a pasted invitation. */
export function findLinkedInviteCode(text: string): string | undefined {
  return INVITE_LINK.exec(text)?.[1];
}

/** Returns `text` in upper case and half width, without spaces, hyphens or other separators. */
export function normalizeInviteCode(text: string): string {
  return text.normalize('NFKC').toUpperCase().replace(SEPARATORS, '');
}

/** Splits `code` into two groups, for reading. */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)} ${code.slice(GROUP_LENGTH)}`.trimEnd();
}
