import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import ts from "typescript"
import { APP_NAME, formatPence, MAX_CLAIM_PENCE } from "../../src"

const ROOT = join(import.meta.dirname, "../../../..")

export function parse(path: string, text = readFileSync(join(ROOT, path), "utf8")) {
  return ts.createSourceFile(path, text, ts.ScriptTarget.Latest, true)
}

function sourcesIn(...folders: string[]) {
  return folders.flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true, encoding: "utf8" })
      .filter((name) => /\.tsx?$/.test(name))
      .map((name) => parse(join(folder, name))),
  )
}

const APP_FOLDERS = ["components", "hooks", "lib", "navigation", "screens", "services"]

/** Their errors are for programmers. */
const UNTRANSLATED = /(use-account|server-origin)\.ts$/

export const appSources = () =>
  [
    parse("apps/mobile/app.tsx"),
    ...sourcesIn(...APP_FOLDERS.map((folder) => `apps/mobile/${folder}`)),
  ].filter(({ fileName }) => !UNTRANSLATED.test(fileName))

export const otherSources = () => [
  ...sourcesIn("packages/domain/src", "apps/backend/src"),
  parse("apps/mobile/app.config.ts"),
]

function nodesOf(node: ts.Node, nodes: ts.Node[] = []) {
  nodes.push(node)
  node.forEachChild((child) => void nodesOf(child, nodes))
  return nodes
}

const isCallTo = (node: ts.Node, ...names: string[]): node is ts.CallExpression =>
  ts.isCallExpression(node) && names.includes(node.expression.getText())

/** What a `${…}` in a shared rule's message is for a worker. Each result is translated whole. */
const FILLINGS: Record<string, string>[] = [
  { label: "the type of card" },
  { label: "the card number" },
  { label: "a description" },
  { label: "the reason" },
  { noun: "signature", names: "JPEG or PNG" },
  { noun: "receipt", names: "JPEG, PNG or PDF" },
  { noun: "certification photo", names: "JPEG or PNG" },
  { "last.state": "confirmed" },
  { "last.state": "disputed" },
  { "last.state": "paid" },
  { "formatPence(MAX_CLAIM_PENCE)": formatPence(MAX_CLAIM_PENCE) },
]

function englishOf(node: ts.Node): string[] {
  if (ts.isStringLiteralLike(node)) return [node.text]
  if (!ts.isTemplateExpression(node)) return []
  const { head, templateSpans: spans } = node
  const filled = FILLINGS.filter((words) =>
    spans.every((span) => span.expression.getText() in words),
  ).map(
    (words) =>
      head.text +
      spans.map((span) => words[span.expression.getText()] + span.literal.text).join(""),
  )
  return filled.length > 0 ? filled : [node.getText()]
}

/** Each phrase given to `t` or `phrase`, with its values' names where the call lists them. */
export function phrasesIn(sources: ts.SourceFile[]) {
  return sources
    .flatMap((source) => nodesOf(source))
    .filter((node) => isCallTo(node, "t", "phrase"))
    .flatMap(({ arguments: [words, values] }) => {
      const listed = values && ts.isObjectLiteralExpression(values) ? values.properties : undefined
      const given = values ? listed?.map((value) => value.name!.getText()).sort() : []
      return englishOf(words!).map((english) => ({ english, given }))
    })
}

const PROSE =
  /(^|[\s“])[A-Z][a-z'-]*[a-z]([\s.…:,?]|$)|^(OK|PPE)$|[A-Za-z'] [a-z]{2}|\0 [a-z]+|[a-z]{2} \0/
const NAMES = [APP_NAME, "AbortError", "Bearer \0", "System"]
const DATE_PATTERN = /^[EdMy /-]+$/
const ENGLISH_TABLES = ["WORDING", "PPE_NAMES", "DOCUMENT_TYPE_LABELS"]
const ENGLISH_FORMATS = /^format(Date|Instant|Recent|Elapsed|Hours|Pence)$/
const ROUTE_CALLS = /\.(navigate|replace|popTo|push)$/

function textOf(node: ts.Node) {
  if (ts.isTemplateExpression(node))
    return [node.head, ...node.templateSpans.map((span) => span.literal)]
      .map(({ text }) => text)
      .join("\0")
  return ts.isStringLiteralLike(node) ? node.text : ""
}

function isRouteName(node: ts.Node) {
  const { parent } = node
  if (!/^[A-Z]\w+$/.test(textOf(node))) return false
  if (ts.isCallExpression(parent)) return ROUTE_CALLS.test(parent.expression.getText())
  return /(^|\.)(name|screen)$/.test(parent.getChildAt(0).getText())
}

function isProse(node: ts.Node) {
  if (ts.isJsxText(node)) return /\p{L}/u.test(node.text)
  const text = textOf(node)
  const isClassList = /^[^A-Z]*[a-z]-[a-z\d[][^A-Z]*$/.test(text)
  if (!PROSE.test(text) || isClassList || DATE_PATTERN.test(text) || NAMES.includes(text))
    return false
  return !ts.isLiteralTypeNode(node.parent) && !isRouteName(node)
}

/** The app's code that would stay in one language: bare prose, English tables and formats, and `t` at load. */
export function bypassesIn(source: ts.SourceFile) {
  return nodesOf(source).filter((node) => {
    if (isCallTo(node, "t")) return !ts.findAncestor(node, ts.isFunctionLike)
    if (ts.isImportSpecifier(node))
      return (
        ENGLISH_FORMATS.test(node.name.text) &&
        node.parent.parent.parent.getText().includes("@cwc/domain")
      )
    const isLookUp = ts.isPropertyAccessExpression(node) || ts.isElementAccessExpression(node)
    const isEnglish = isLookUp ? ENGLISH_TABLES.includes(node.expression.getText()) : isProse(node)
    return isEnglish && !isCallTo(node.parent, "t")
  })
}
