import { Component, type ReactNode } from "react"

interface CrashGuardProps {
  fallback: (retry: () => void) => ReactNode
  children: ReactNode
}

/** A fault in one screen must not leave a worker at the gate with a blank one. */
export class CrashGuard extends Component<CrashGuardProps, { crashed: boolean }> {
  override state = { crashed: false }

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true }
  }

  override render(): ReactNode {
    return this.state.crashed
      ? this.props.fallback(() => this.setState({ crashed: false }))
      : this.props.children
  }
}
