import { z } from 'zod';

export const MORSE_OUTPUTS = ['sound', 'lamp'] as const;
export const CHARACTER_SETS = ['letters', 'numerals', 'mixed'] as const;
export const GROUP_LENGTHS = [1, 3, 5] as const;

/** In words a minute. The lamp's maximum is the standard 40 letters a minute of Pub. 102. */
export const SPEED_RANGES = { sound: { min: 5, max: 25 }, lamp: { min: 3, max: 8 } };

function createSpeedSchema({ min, max }: { min: number; max: number }) {
  return z.int().min(min).max(max);
}

export const morseSettingsSchema = z.object({
  output: z.enum(MORSE_OUTPUTS),
  wordsPerMinute: z.object({
    sound: createSpeedSchema(SPEED_RANGES.sound),
    lamp: createSpeedSchema(SPEED_RANGES.lamp),
  }),
  characterSet: z.enum(CHARACTER_SETS),
  groupLength: z.literal(GROUP_LENGTHS),
});

export type MorseSettings = z.infer<typeof morseSettingsSchema>;
