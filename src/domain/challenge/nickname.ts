import type { ParseResult } from '../parseResult';
import { removeDirectionalControls } from '../text/digits';
import { normalizeSearchText } from '../text/findTextMatches';

export const MAX_NICKNAME_LENGTH = 24;

// eslint-disable-next-line no-control-regex -- The pattern exists to remove control characters.
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f]/g;

/** Joiners, fillers and variation selectors. Emoji need some, but none is visible by itself. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200d\u2060-\u2064\u2800\u3164]|[\ufe00-\ufe0f]/g;

/** Returns the form in which two nicknames that a class would confuse are equal. */
export function getNicknameKey(nickname: string): string {
  return normalizeSearchText(nickname.replace(INVISIBLE_CHARACTERS, '').normalize('NFKC'));
}

/** Parsing the result again leaves it unchanged, so the app and the server agree on it. */
export function parseNickname(text: string): ParseResult<string, 'nick_empty' | 'nick_too_long'> {
  const nickname = removeDirectionalControls(text)
    .replace(CONTROL_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim();
  if ([...nickname].length > MAX_NICKNAME_LENGTH) return { ok: false, errorCode: 'nick_too_long' };
  if (getNicknameKey(nickname) === '') return { ok: false, errorCode: 'nick_empty' };
  return { ok: true, value: nickname };
}
