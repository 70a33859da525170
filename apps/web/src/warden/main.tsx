import { createRoot } from "react-dom/client"
import "./styles.css"

createRoot(document.getElementById("root") ?? document.body).render(<h1>Fire roll call</h1>)
