// Types the office's client from the server's own OpenAPI document, so that the two can't drift.
import { writeFile } from "node:fs/promises"
import openapiTypes, { astToString } from "openapi-typescript"
import ts from "typescript"
import { spawnStandIn } from "../backend/test/support/stand-in-process"

const server = await spawnStandIn()
try {
  const types = await openapiTypes(new URL("/openapi.json", server.url), {
    defaultNonNullable: false,
    transform: ({ format }) =>
      format === "binary" ? ts.factory.createTypeReferenceNode("Blob") : undefined,
  })
  await writeFile(new URL("src/office/api/openapi.d.ts", import.meta.url), astToString(types))
} finally {
  await server.stop()
}
