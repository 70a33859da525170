import { companyRoutes } from "./companies/routes"
import { fileRoutes } from "./files/routes"
import type { Route } from "./http/route"
import { workerAccessRoutes } from "./workers/access-routes"
import { adminWorkerRoutes } from "./workers/admin-routes"
import { deletionRoutes } from "./workers/deletion-routes"
import { meRoutes } from "./workers/me-routes"

/** Every route that needs a credential. None of them can reach the database unscoped. */
export const scopedRoutes: readonly Route[] = [
  ...companyRoutes,
  ...adminWorkerRoutes,
  ...workerAccessRoutes,
  ...deletionRoutes,
  ...meRoutes,
  ...fileRoutes,
]
