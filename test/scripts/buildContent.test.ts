import { ASSET_PATH, CACHE_PATH, TemporaryProject } from './TemporaryProject';
import { fixtureEditorialData } from '../fixtures/content';

const { captions, topics } = fixtureEditorialData;

let project: TemporaryProject;

beforeEach(async () => {
  project = await TemporaryProject.createProject();
});

afterEach(() => project.removeProject());

async function buildAsset(editorialChanges = {}) {
  project.writeEditorialData(editorialChanges);
  await project.buildContent();
  return JSON.parse(project.readFile(ASSET_PATH));
}

function createErratumData(targetId: string, sourceText: string) {
  return { errata: [{ targetId, sourceText, correctedText: 'hut', isEditionVariant: false }] };
}

function createReferenceData(sectionId: string, phrase: string, targetId: string) {
  return { crossReferences: [{ sectionId, phrase, targetId }] };
}

function createTopicData(label: string, ...sectionIds: string[]) {
  return { topics: [...topics, { label, sectionIds, aliases: [] }] };
}

describe('the asset', () => {
  it('has the sections in document order', async () => {
    const { sections } = await buildAsset();

    expect(sections.map(({ id }) => id).join(' ')).toBe(
      'PRE I II-1 II-2 III-1 III-2 III-3 IV-1 V-1 VI-1 VII-1 VIII-1 VIII-2 ' +
        'IX-A-1 IX-B-1 IX-C-1 IX-C-2 IX-D-1 X-1 XI-1 XII-1',
    );
  });

  it('describes an Article, its part and its section', async () => {
    const { articles, parts, sections } = await buildAsset();

    expect(articles[8]).toMatchObject({ id: 'IX', order: 9, sectionCount: 5, hasParts: true });
    expect(parts[4]).toMatchObject({ id: 'IX-C', order: 3, title: 'The Commission on Elections' });
    expect(sections[15]).toMatchObject({
      partId: 'IX-C',
      number: 1,
      position: 15,
      caption: 'Tellers',
    });
  });

  it('has the corrected text, and the source reading as an edition variant', async () => {
    const { sections } = await buildAsset();

    expect(sections[10]).toMatchObject({
      text: expect.stringContaining('after sixty days'),
      editionVariants: [{ sourceText: 'six days', correctedText: 'sixty days' }],
    });
  });

  it('sorts the topics of every file together', async () => {
    project.writeJson('content/topics/extra.json', [
      { label: 'Anglers’ rights', sectionIds: ['I'], aliases: [] },
    ]);

    const asset = await buildAsset();

    expect(asset.topics.slice(0, 3).map(({ id }) => id)).toEqual([
      'anchors',
      'anglers-rights',
      'appeals',
    ]);
  });

  it.each([
    ['changes with the text', createErratumData('X-1', 'cove'), false],
    ['does not change with a caption', { captions: { ...captions, I: 'Reefs' } }, true],
  ])('has a contentVersion that %s', async (_description, changes, isUnchanged) => {
    const originalAsset = await buildAsset();

    const changedAsset = await buildAsset(changes);

    expect(changedAsset.contentVersion === originalAsset.contentVersion).toBe(isUnchanged);
  });
});

describe('invalid editorial data', () => {
  it.each([
    ['"submarine" matches 0 times in "III-2"', createErratumData('III-2', 'submarine')],
    ['"cabin" matches 2 times in "III-2"', createErratumData('III-2', 'cabin')],
    ['Unknown targetId "III-99"', createErratumData('III-99', 'cabin')],
    ['Unknown targetId "III-98"', createReferenceData('III-1', 'boat', 'III-98')],
    ['Unknown sectionId "III-97"', createReferenceData('III-97', 'boat', 'III-1')],
    ['"cabin" must occur exactly once in "III-2"', createReferenceData('III-2', 'cabin', 'I')],
    ['Unknown sectionId "III-96"', { captions: { ...captions, 'III-96': 'Extra' } }],
    ['Section "V-1" has no caption', { captions: { ...captions, 'V-1': undefined } }],
    ['Expected <=45 but received 46', { captions: { ...captions, 'V-1': 'a'.repeat(46) } }],
    ['Unknown sectionId "III-95" in topic "Boats"', createTopicData('Boats', 'III-95')],
    ['Topic "Boats" lists "III-1" twice', createTopicData('Boats', 'III-1', 'III-1')],
    ['Duplicate topic label "Suffrage"', createTopicData('Suffrage', 'I')],
    ['Duplicate topic label "Due-Process"', createTopicData('Due-Process', 'I')],
    ['label must start with a letter from A to Z', createTopicData('2 harbors', 'I')],
    ['Section "V-1" has no topic', { topics: topics.filter(({ label }) => label !== 'Suffrage') }],
  ])('writes no asset and reports: %s', async (message, changes) => {
    await expect(buildAsset(changes)).rejects.toThrow(message);

    expect(project.listOutputPaths()).toEqual([CACHE_PATH]);
  });

  it('names a file that is not valid JSON', async () => {
    project.writeFile('content/topics/truncated.json', '[{"label":');

    await expect(buildAsset()).rejects.toThrow(/Cannot read ".*truncated\.json"/);
  });

  it('leaves the previous asset unchanged', async () => {
    project.writeFile(ASSET_PATH, '"previous asset"');

    await expect(buildAsset({ topics: [] })).rejects.toThrow('has no topic');

    expect(project.readFile(ASSET_PATH)).toBe('"previous asset"');
  });
});

it('reads a JSON file that starts with a byte order mark', async () => {
  project.writeFile('content/topics/extra.json', '\uFEFF[]');

  expect((await buildAsset()).topics).toHaveLength(19);
});

it('leaves no temporary file when the asset path is a directory', async () => {
  project.writeFile(`${ASSET_PATH}/entry`, '');

  await expect(project.buildContent()).rejects.toMatchObject({ syscall: 'rename' });

  expect(project.listOutputPaths()).toEqual([CACHE_PATH]);
});
