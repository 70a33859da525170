import { startTempPostgres } from "./temp-postgres"

export async function setup(project) {
  const cluster = await startTempPostgres()
  project.provide("superuserUrl", cluster.superuserUrl)
  return cluster.stop
}
