import { spawnSync } from 'node:child_process';
import path from 'node:path';
import {
  adapterFiles,
  findMatches,
  KOTLIN_DIRECTORY,
  kotlinFiles,
  listProjectFiles,
  readProjectFile,
  ROOT_DIRECTORY,
  swiftFiles,
} from './projectFiles';

/** Returns the error nodes of the tree-sitter syntax tree of `source`. */
function listSyntaxErrors(language: string, source: string) {
  const executable = path.join(ROOT_DIRECTORY, 'node_modules/.bin/ast-grep');
  const parameters = ['run', `--lang=${language}`, `--pattern=${source}`, '--debug-query=sexp', '--stdin'];
  const { stderr: tree } = spawnSync(executable, parameters, { input: '', encoding: 'utf8' });
  if (!/\((source_file|ERROR)/.test(tree)) throw new Error(`ast-grep printed no syntax tree: ${tree}`);
  return tree.match(/\((ERROR|MISSING).{0,200}/g) ?? [];
}

describe.each([
  { language: 'swift', filePaths: swiftFiles },
  { language: 'kotlin', filePaths: kotlinFiles },
])('$language syntax', ({ language, filePaths }) => {
  it('is rejected with an unclosed brace', () => {
    expect(listSyntaxErrors(language, 'class Sample {\n')).not.toEqual([]);
  });

  it.each(filePaths)('is valid in %s', filePath => {
    expect(listSyntaxErrors(language, readProjectFile(filePath))).toEqual([]);
  });
});

describe('native modules', () => {
  const bridgeFiles = listProjectFiles('ios', /\.m$/);

  it('implement each name that an adapter loads', () => {
    const implementedNames = [
      ...findMatches(bridgeFiles, /RCT_EXTERN_MODULE\((\w+)/g),
      ...findMatches(kotlinFiles, /const val NAME = "(\w+)"/g),
    ];

    expect(implementedNames).toEqual(expect.arrayContaining(findMatches(adapterFiles, /\('(Sheaf\w+)'\)/g)));
  });

  it.each(bridgeFiles)('declare in %s the selectors that Swift implements', bridgeFile => {
    const buildSelector = (signature: string, labelPattern: RegExp) => signature.match(labelPattern)?.join(':');
    const declaredSelectors = findMatches([bridgeFile], /RCT_EXTERN_METHOD\(([^]*?)\)\n/g).map(signature =>
      buildSelector(signature, /^\w+|\w+(?=\s*:)/g),
    );
    const implementedSelectors = findMatches([bridgeFile.replace(/\.m$/, '.swift')], /@objc\s+func ([^)]*)/g).map(
      signature => buildSelector(signature, /^\w+|(?<=,\s+)\w+/g),
    );

    expect(implementedSelectors).toEqual(expect.arrayContaining(declaredSelectors));
  });

  it.each(findMatches(kotlinFiles, /class (\w+)\([^)]*\) :\s+ReactContextBaseJavaModule/g))(
    'include %s in the Android package',
    className => {
      expect(readProjectFile(`${KOTLIN_DIRECTORY}/SheafPackage.kt`)).toContain(`::${className}`);
    },
  );
});
