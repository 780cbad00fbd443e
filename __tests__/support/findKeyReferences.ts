import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

/** Stands for each `${…}` of a template literal. */
export const WILDCARD = '*';

const TRANSLATOR_PATTERN = /(^|\.)t$|^getTranslator\(/;

function isKeyArgument(node: ts.Node): boolean {
  const {parent} = node;
  if (ts.isConditionalExpression(parent)) return isKeyArgument(parent);
  if (ts.isJsxAttribute(parent)) return parent.name.getText() === 'i18nKey';
  return (
    ts.isCallExpression(parent) &&
    parent.arguments[0] === node &&
    TRANSLATOR_PATTERN.test(parent.expression.getText())
  );
}

function getLiteralText(node: ts.Node) {
  if (ts.isTemplateExpression(node))
    return [node.head, ...node.templateSpans.map(span => span.literal)]
      .map(part => part.text)
      .join(WILDCARD);
  if (ts.isPropertyAssignment(node)) return node.name.getText();
  return ts.isStringLiteralLike(node) ? node.text : undefined;
}

/**
 * Parses the TypeScript files under `directory`. `literals` holds every string, template and
 * property name, and `keyArguments` those that are passed directly to a translator.
 */
export function findKeyReferences(directory: string) {
  const literals = new Set<string>();
  const keyArguments = new Set<string>();

  function visitNode(node: ts.Node) {
    const text = getLiteralText(node);
    if (text !== undefined) {
      literals.add(text);
      if (isKeyArgument(node)) keyArguments.add(text);
    }
    ts.forEachChild(node, visitNode);
  }

  for (const fileName of readdirSync(directory, {recursive: true, encoding: 'utf8'})) {
    if (!/\.tsx?$/.test(fileName)) continue;
    const source = readFileSync(path.join(directory, fileName), 'utf8');
    visitNode(ts.createSourceFile(fileName, source, ts.ScriptTarget.Latest, true));
  }
  return {literals: [...literals], keyArguments: [...keyArguments]};
}
