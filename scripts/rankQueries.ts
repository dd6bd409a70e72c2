import path from 'node:path';
import * as v from 'valibot';

import { createSearchIndex } from '@/services/search/createSearchIndex';
import { searchConstitution } from '@/services/search/searchConstitution';
import { SEARCH_SCOPES } from '@/types/search';

import { readBuiltConstitution } from './content/readBuiltConstitution';
import { readJsonFile } from './readJsonFile';
import { runCommand } from './runCommand';

const QueriesSchema = v.array(
  v.object({ query: v.string(), scope: v.nullish(v.picklist(SEARCH_SCOPES), 'all') }),
);

function rankQueries(): void {
  const [filePath, ...extraArguments] = process.argv.slice(2);
  if (filePath === undefined || extraArguments.length > 0) {
    throw new Error('Usage: npm run -s rank:queries -- FILE');
  }
  // npm runs scripts in the package root, and sets INIT_CWD to the caller's directory.
  const queries = readJsonFile(path.resolve(process.env.INIT_CWD ?? '', filePath), QueriesSchema);
  const index = createSearchIndex(readBuiltConstitution());
  const rankings = queries.map(({ query, scope }) => {
    const { citation, bestMatches, textMatches } = searchConstitution(index, query, scope);
    return {
      citationIds: citation.targets.map((target) => target.id),
      bestMatchIds: bestMatches.map((match) => match.section.id),
      textMatchIds: textMatches.map((match) => match.section.id),
    };
  });
  console.log(JSON.stringify(rankings));
}

runCommand(rankQueries);
