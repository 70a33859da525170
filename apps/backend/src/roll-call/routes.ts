import { adminRoutes } from "./admin-routes"
import { gateRoutes } from "./gate-routes"
import { linkRoutes } from "./link-routes"
import { wardenRoutes } from "./warden-routes"

export const rollCallRoutes = [...adminRoutes, ...linkRoutes, ...gateRoutes, ...wardenRoutes]
