import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const workingDirectory = mkdtempSync(path.join(tmpdir(), 'rank-queries-'));

afterAll(() => rmSync(workingDirectory, { recursive: true }));

function runRankQueries(...commandArguments) {
  const npmArguments = ['--prefix', process.cwd(), 'run', '-s', 'rank:queries', '--'];
  return spawnSync('npm', [...npmArguments, ...commandArguments], {
    cwd: workingDirectory,
    encoding: 'utf8',
  });
}

function rankQueries(queries) {
  writeFileSync(path.join(workingDirectory, 'queries.json'), JSON.stringify(queries));
  return runRankQueries('queries.json');
}

it('prints one ranking for each query of a FILE relative to the caller', () => {
  const { stdout } = rankQueries([
    { query: 'Art. III, Sec. 1', comment: 'ignored' },
    { query: 'double jeopardy' },
    { query: '"habeas corpus"', scope: 'billOfRights' },
  ]);
  expect(JSON.parse(stdout)).toEqual([
    { citationIds: ['III-1'], bestMatchIds: [], textMatchIds: [] },
    { citationIds: [], bestMatchIds: ['III-21'], textMatchIds: [] },
    { citationIds: [], bestMatchIds: [], textMatchIds: ['III-13', 'III-15'] },
  ]);
});

it('rejects an unknown scope', () => {
  expect(rankQueries([{ query: 'bail', scope: 'courts' }])).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('"courts"'),
  });
});

it('prints the usage when FILE is missing', () => {
  expect(runRankQueries()).toMatchObject({
    status: 1,
    stderr: 'Usage: npm run -s rank:queries -- FILE\n',
  });
});
