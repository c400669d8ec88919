import * as z from 'zod';

/** It omits line breaks, direction overrides, icon-font glyphs, emoji and every other symbol. */
const ALLOWED_CHARACTERS = /^[\p{L}\p{Mn}\p{Mc}\p{Nd} !"#&'()+,./:?@‘’“”–·・\u200C\u200D-]*$/u;
/** Unicode classes these as letters or marks, yet they draw nothing, an emoji or a check mark. */
const DISGUISED_SYMBOLS = /\uFE0F|[\u115F\u1160\u3164\uFFA0\uAA9C]/u;
/** The app's own separator, a word that starts invisibly, and marks stacked over the next line. */
const LAYOUT_SEQUENCES = /· | ·|(^| )[\p{M}\p{Cf}]|\p{M}{5}/u;

function isPlainName(name: string): boolean {
  return (
    ALLOWED_CHARACTERS.test(name) && !DISGUISED_SYMBOLS.test(name) && !LAYOUT_SEQUENCES.test(name)
  );
}

/**
 * A name that other members see. It can be in any script, and cannot imitate the verified badge,
 * the badge's spoken label or a second line.
 */
export const publicNameSchema = z
  .string()
  .overwrite((name) => name.replace(/\p{Zs}+/gu, ' ').trim())
  .refine(isPlainName, 'Use letters, numbers and punctuation, without emoji or symbols.')
  .refine((name) => !/verified/i.test(name), 'A name can’t say “verified”.');
