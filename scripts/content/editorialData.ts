import { readdirSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

import { readJsonFile } from '../readJsonFile';

const MAX_CAPTION_LENGTH = 45;

const textSchema = v.pipe(v.string(), v.nonEmpty());

const erratumSchema = v.strictObject({
  targetId: textSchema,
  sourceText: textSchema,
  correctedText: textSchema,
  isEditionVariant: v.boolean(),
});

const crossReferenceSchema = v.strictObject({
  sectionId: textSchema,
  phrase: textSchema,
  targetId: textSchema,
});

const captionsSchema = v.record(v.string(), v.pipe(textSchema, v.maxLength(MAX_CAPTION_LENGTH)));

const topicSchema = v.strictObject({
  label: v.pipe(v.string(), v.regex(/^[A-Z]/, 'label must start with a letter from A to Z')),
  sectionIds: v.pipe(v.array(textSchema), v.nonEmpty()),
  aliases: v.array(textSchema),
});

export type Erratum = v.InferOutput<typeof erratumSchema>;
export type TopicEntry = v.InferOutput<typeof topicSchema>;

export interface EditorialData {
  errata: Erratum[];
  crossReferences: v.InferOutput<typeof crossReferenceSchema>[];
  /** Keyed by `sectionId`. */
  captions: Record<string, string>;
  topics: TopicEntry[];
}

function readJsonDirectory<Schema extends v.GenericSchema>(
  directory: string,
  schema: Schema,
): v.InferOutput<Schema>[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => readJsonFile(path.join(directory, fileName), schema));
}

export function readEditorialData(contentDirectory: string): EditorialData {
  const resolvePath = (name: string): string => path.join(contentDirectory, name);
  const captionFiles = readJsonDirectory(resolvePath('captions'), captionsSchema);
  return {
    errata: readJsonFile(resolvePath('errata.json'), v.array(erratumSchema)),
    crossReferences: readJsonFile(
      resolvePath('cross-references.json'),
      v.array(crossReferenceSchema),
    ),
    captions: Object.fromEntries(captionFiles.flatMap((captions) => Object.entries(captions))),
    topics: readJsonDirectory(resolvePath('topics'), v.array(topicSchema)).flat(),
  };
}
