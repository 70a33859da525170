import type { ReactElement } from "react"

// What only the web app has to say. A phone shows none of it.

/** Saves the app for use with no signal, once there is a screen to look at. */
export function AppSaver(): null {
  return null
}

/** On an iPhone, stands in front of its child until the worker installs the app or declines to. */
export function InstallFirst({ children }: { children: ReactElement }): ReactElement {
  return children
}

/** What a browser can't do. */
export function BrowserLimits(): ReactElement | null {
  return null
}

/** For Home, where no form is open: installing, updating, and staying open to send. */
export const BrowserNotices: (props: { hasUnsent: boolean }) => ReactElement | null = () => null
