import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildContent } from '../../scripts/content/buildContent';
import { fixtureEditorialData } from '../fixtures/content';
import { FIXTURE_SOURCE_TEXT } from '../fixtures/sourceText';

export const ASSET_PATH = 'assets/content/constitution.json';
export const CACHE_PATH = 'content/source/constitution.md';

/** A project with the fixture's editorial data, whose pinned URL is a loopback server. */
export class TemporaryProject {
  readonly requestedPaths: string[] = [];
  sendResponse = (response: ServerResponse): unknown => response.end(FIXTURE_SOURCE_TEXT);

  private readonly rootDirectory = mkdtempSync(path.join(tmpdir(), 'batayan-'));
  private readonly inputPaths = new Set<string>();
  private readonly server = createServer((request, response) => {
    this.requestedPaths.push(request.url ?? '');
    this.sendResponse(response);
  });

  static async createProject() {
    const project = new TemporaryProject();
    await once(project.server.listen(0, '127.0.0.1'), 'listening');
    project.writeJson('content/source.json', {
      url: project.getUrl('/pinned.md'),
      sha256: createHash('sha256').update(FIXTURE_SOURCE_TEXT).digest('hex'),
    });
    project.writeEditorialData({});
    return project;
  }

  removeProject() {
    this.server.closeAllConnections();
    this.server.close();
    rmSync(this.rootDirectory, { recursive: true });
  }

  getUrl(pathname: string) {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}${pathname}`;
  }

  resolvePath(relativePath: string) {
    return path.join(this.rootDirectory, 'project', relativePath);
  }

  readFile(relativePath: string) {
    return readFileSync(this.resolvePath(relativePath), 'utf8');
  }

  writeFile(relativePath: string, text: string) {
    const filePath = this.resolvePath(relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, text);
    this.inputPaths.add(filePath);
    return filePath;
  }

  writeJson(relativePath: string, value: unknown) {
    this.writeFile(relativePath, JSON.stringify(value));
  }

  writeEditorialData(changes: Partial<Record<keyof typeof fixtureEditorialData, unknown>>) {
    const data = { ...fixtureEditorialData, ...changes };
    this.writeJson('content/errata.json', data.errata);
    this.writeJson('content/cross-references.json', data.crossReferences);
    this.writeJson('content/captions/all.json', data.captions);
    this.writeJson('content/topics/all.json', data.topics);
  }

  /** Every file that the build created, temporary files included. */
  listOutputPaths() {
    return readdirSync(this.rootDirectory, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => path.join(entry.parentPath, entry.name))
      .filter((filePath) => !this.inputPaths.has(filePath))
      .map((filePath) => path.relative(this.resolvePath('.'), filePath).replaceAll(path.sep, '/'))
      .sort();
  }

  buildContent(overrideLocation?: string) {
    return buildContent(this.resolvePath('.'), overrideLocation);
  }
}
