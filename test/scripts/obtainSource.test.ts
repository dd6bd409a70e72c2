import { ASSET_PATH, CACHE_PATH, TemporaryProject } from './TemporaryProject';
import { FIXTURE_SOURCE_TEXT } from '../fixtures/sourceText';

const SIBLING_PATH = '../shared/content/constitution.md';
const MODIFIED_TEXT = FIXTURE_SOURCE_TEXT.replace('Seven tellers', 'Eight tellers');

let project: TemporaryProject;

beforeEach(async () => {
  project = await TemporaryProject.createProject();
});

afterEach(() => project.removeProject());

// A location that must not be read holds MODIFIED_TEXT, which would fail the checksum.
describe('source precedence', () => {
  it('downloads the pinned URL when there is no local copy', async () => {
    await project.buildContent();

    expect(project.requestedPaths).toEqual(['/pinned.md']);
    expect(project.readFile(CACHE_PATH)).toBe(FIXTURE_SOURCE_TEXT);
  });

  it('downloads once for two builds', async () => {
    await project.buildContent();
    await project.buildContent();

    expect(project.requestedPaths).toEqual(['/pinned.md']);
  });

  it.each([undefined, ''])(
    'prefers the sibling copy to the URL when the override is %p',
    async (overrideLocation) => {
      project.writeFile(SIBLING_PATH, FIXTURE_SOURCE_TEXT);

      await project.buildContent(overrideLocation);

      expect(project.requestedPaths).toEqual([]);
    },
  );

  it('prefers a CONSTITUTION_SOURCE path to the sibling copy', async () => {
    project.writeFile(SIBLING_PATH, MODIFIED_TEXT);

    await project.buildContent(project.writeFile('../my copy.md', FIXTURE_SOURCE_TEXT));

    expect(project.requestedPaths).toEqual([]);
    expect(project.listOutputPaths()).toEqual([ASSET_PATH, CACHE_PATH]);
  });

  it('prefers a CONSTITUTION_SOURCE URL to the sibling copy', async () => {
    project.writeFile(SIBLING_PATH, MODIFIED_TEXT);

    await project.buildContent(project.getUrl('/mirror.md'));

    expect(project.requestedPaths).toEqual(['/mirror.md']);
  });

  it('prefers the cache to CONSTITUTION_SOURCE', async () => {
    project.writeFile(CACHE_PATH, FIXTURE_SOURCE_TEXT);

    await project.buildContent(project.getUrl('/mirror.md'));

    expect(project.requestedPaths).toEqual([]);
  });
});

describe('an unusable source fails the build and leaves no file', () => {
  async function expectFailure(messagePattern: RegExp, overrideLocation?: string) {
    await expect(project.buildContent(overrideLocation)).rejects.toThrow(messagePattern);
    expect(project.listOutputPaths()).toEqual([]);
  }

  it.each([404, 503])('for HTTP status %i', async (statusCode) => {
    project.sendResponse = (response) => response.writeHead(statusCode).end();

    await expectFailure(new RegExp(`pinned\\.md.*HTTP status ${statusCode}.*CONSTITUTION_SOURCE`));
  });

  it('for a connection that closes during the download', async () => {
    project.sendResponse = (response) =>
      response.write(FIXTURE_SOURCE_TEXT.slice(0, 100), () => response.destroy());

    await expectFailure(/Cannot read the source text from ".*pinned\.md"/);
  });

  it('for a download with the wrong SHA-256', async () => {
    project.sendResponse = (response) => response.end(MODIFIED_TEXT);

    await expectFailure(/pinned\.md" has SHA-256 [0-9a-f]{64}, expected [0-9a-f]{64}/);
  });

  it('for a cached copy with the wrong SHA-256', async () => {
    project.writeFile(CACHE_PATH, MODIFIED_TEXT);

    await expectFailure(/constitution\.md" has SHA-256 .* Delete that file/);
  });

  it('for a CONSTITUTION_SOURCE path that does not exist', async () => {
    await expectFailure(/missing\.md".*ENOENT/, project.resolvePath('missing.md'));
  });
});
