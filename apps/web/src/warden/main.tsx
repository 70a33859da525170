import { createRoot } from "react-dom/client"
import { App } from "./app"
import { ignoreDoubleTaps } from "./double-taps"
import { watchForLargeText } from "./large-text"
import { keepInTouch } from "./phone/keep-in-touch"
import { openPhone } from "./phone/phone"
import { tidyStorage } from "./phone/tidy"
import "./styles.css"

// A link pasted into a message often picks up the full stop after it.
const secret = /[\w-]+/.exec(location.hash)?.[0] ?? ""

tidyStorage()
const phone = openPhone(secret, {
  storage: () => localStorage,
  now: () => Date.now(),
  fetch: (path, init) => fetch(path, init),
})
keepInTouch(phone)
ignoreDoubleTaps()
watchForLargeText()
addEventListener("hashchange", () => location.reload())
history.scrollRestoration = "manual"

createRoot(document.getElementById("root") ?? document.body).render(<App phone={phone} />)
