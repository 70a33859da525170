import { OFFICE_PATH } from "@cwc/domain"
import { createRoot } from "react-dom/client"
import { createBrowserRouter } from "react-router"
import { RouterProvider } from "react-router/dom"
import { routes } from "./routes"
import "./styles.css"

const router = createBrowserRouter(routes, { basename: OFFICE_PATH })

createRoot(document.getElementById("root") ?? document.body).render(
  <RouterProvider router={router} />,
)
