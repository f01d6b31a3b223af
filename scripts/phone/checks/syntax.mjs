import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { extname } from 'node:path';
import { listFiles, readText } from './files.mjs';

const LANGUAGES = { '.kt': 'kotlin', '.swift': 'swift' };

/** The parser marks unexpected text as `ERROR`, and inserts a missing token as an empty leaf. */
function findErrorNodes(node) {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) {
    return [node];
  }
  return node.children().flatMap(findErrorNodes);
}

export function checkSyntax() {
  registerDynamicLanguage({ kotlin, swift });
  return ['android', 'ios', 'modules']
    .flatMap(listFiles)
    .filter(path => extname(path) in LANGUAGES && !path.includes('/nitrogen/'))
    .flatMap(path =>
      findErrorNodes(parse(LANGUAGES[extname(path)], readText(path)).root()).map(
        node => `${path}:${node.range().start.line + 1}: syntax error`,
      ),
    );
}
