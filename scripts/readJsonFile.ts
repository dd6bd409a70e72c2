import { readFileSync } from 'node:fs';
import * as v from 'valibot';

/** Reads and validates a JSON file. The error message names `filePath` and the invalid field. */
export function readJsonFile<Schema extends v.GenericSchema>(
  filePath: string,
  schema: Schema,
): v.InferOutput<Schema> {
  try {
    // TextDecoder removes a leading byte order mark, which JSON.parse rejects.
    return v.parse(schema, JSON.parse(new TextDecoder().decode(readFileSync(filePath))));
  } catch (error) {
    const cause = v.isValiError(error) ? v.summarize(error.issues) : String(error);
    throw new Error(`Cannot read "${filePath}":\n${cause}`);
  }
}
