import { statSync } from 'node:fs';
import gazetteer from '../gazetteer.json';

function countDataParses() {
  return JSON.parse.mock.calls.filter(
    ([text]) => text === gazetteer.regionsJson,
  ).length;
}

describe('loadGazetteer', () => {
  beforeEach(() => {
    jest.resetModules();
    jest.spyOn(JSON, 'parse');
  });

  afterEach(() => {
    jest.restoreAllMocks();
  });

  it('parses nothing at import', () => {
    require('..');

    expect(countDataParses()).toBe(0);
  });

  it('parses the data on the first call only', () => {
    const { loadGazetteer } = require('..');

    loadGazetteer();
    loadGazetteer();

    expect(countDataParses()).toBe(1);
  });
});

describe('gazetteer.json', () => {
  it('is at most 650 kB', () => {
    expect(
      statSync(require.resolve('../gazetteer.json')).size,
    ).toBeLessThanOrEqual(650_000);
  });

  it('holds the regions as ASCII, which Hermes stores at 1 byte a character', () => {
    expect(gazetteer.regionsJson.match(/[^ -~]/g)).toBeNull();
  });
});
