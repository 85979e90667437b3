import { basename } from 'node:path';

import { z } from 'zod';

import { listDataFiles, readDataFile, splitCommaList, splitLines } from './dataFiles.js';
import { assistantScreenSchema } from './schemas.js';

export const OUT_OF_SCOPE = 'outOfScope';

const commaListSchema = z
  .string()
  .default('')
  .transform((text) => splitCommaList(text));

/** The `key: value` lines at the top of an intent's file. docs/assistant.md describes them. */
const headerSchema = z.strictObject({
  question: z.string().optional(),
  audience: z.enum(['member', 'leader', 'superAdmin']).default('member'),
  outcome: z.enum(['answered', 'declined']).default('answered'),
  screen: commaListSchema.pipe(z.array(assistantScreenSchema)),
  related: commaListSchema,
});

export interface Intent extends z.output<typeof headerSchema> {
  name: string;
  /** Fixed text. An intent has either this or a handler. */
  answer?: string;
  examples: string[];
}

async function loadIntent(path: string): Promise<Intent> {
  const [definition = '', examples = ''] = (await readDataFile(path)).split('[examples]');
  const [headerText = '', answer] = definition.split('[answer]');
  const header = headerSchema.safeParse(Object.fromEntries(splitLines(headerText).map((line) => line.split(/: (.*)/))));
  if (!header.success) throw new Error(`Invalid header in ${path}: ${z.prettifyError(header.error)}`);
  return { ...header.data, name: basename(path, '.txt'), answer: answer?.trim(), examples: splitLines(examples) };
}

export async function loadIntents(): Promise<Intent[]> {
  return Promise.all((await listDataFiles('intents')).map(loadIntent));
}
