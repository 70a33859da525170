import { accessLogRoutes } from "./access-log/routes"
import { adminAttendanceRoutes } from "./attendance/admin-routes"
import { attendanceRoutes } from "./attendance/worker-routes"
import { adminCertificationRoutes } from "./certifications/admin-routes"
import { certificationRoutes } from "./certifications/routes"
import { companyRoutes } from "./companies/routes"
import { importRoutes } from "./crew-import/routes"
import { adminDocumentRoutes } from "./documents/admin-routes"
import { assignmentRoutes } from "./documents/assignment-routes"
import { registerRoutes } from "./documents/register-routes"
import { documentRoutes } from "./documents/worker-routes"
import { deletionRequestRoutes } from "./erasure/request-routes"
import { erasureRoutes } from "./erasure/routes"
import { exportRoutes } from "./export/routes"
import { fileRoutes } from "./files/routes"
import type { Route } from "./http/route"
import { webPageRoutes } from "./http/web-pages"
import { mailRoutes } from "./mail/routes"
import { adminClaimRoutes } from "./pay/claim-admin-routes"
import { claimRoutes } from "./pay/claim-routes"
import { draftRoutes } from "./pay/draft-routes"
import { payListRoutes } from "./pay/list-routes"
import { adminPeriodRoutes } from "./pay/period-admin-routes"
import { periodRoutes } from "./pay/period-routes"
import { retentionRoutes } from "./retention/routes"
import { rollCallRoutes } from "./roll-call/routes"
import { siteRoutes } from "./sites/routes"
import { keyRoutes } from "./staff/key-routes"
import { staffRoutes } from "./staff/member-routes"
import { workerAccessRoutes } from "./workers/access-routes"
import { adminWorkerRoutes } from "./workers/admin-routes"
import { invitationRoutes } from "./workers/invitation-routes"
import { meRoutes } from "./workers/me-routes"
import { phoneRoutes } from "./workers/phone-routes"

/** Every route that needs a credential. None of them can reach the database unscoped. */
export const scopedRoutes: readonly Route[] = [
  ...companyRoutes,
  ...staffRoutes,
  ...keyRoutes,
  ...accessLogRoutes,
  ...adminWorkerRoutes,
  ...workerAccessRoutes,
  ...invitationRoutes,
  ...importRoutes,
  ...phoneRoutes,
  ...deletionRequestRoutes,
  ...erasureRoutes,
  ...retentionRoutes,
  ...exportRoutes,
  ...meRoutes,
  ...mailRoutes,
  ...fileRoutes,
  ...documentRoutes,
  ...adminDocumentRoutes,
  ...assignmentRoutes,
  ...registerRoutes,
  ...periodRoutes,
  ...adminPeriodRoutes,
  ...draftRoutes,
  ...claimRoutes,
  ...adminClaimRoutes,
  ...payListRoutes,
  ...certificationRoutes,
  ...adminCertificationRoutes,
  ...siteRoutes,
  ...attendanceRoutes,
  ...adminAttendanceRoutes,
  ...rollCallRoutes,
  ...webPageRoutes,
]
