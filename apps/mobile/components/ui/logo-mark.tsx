import { LOGO_PATH } from "@cwc/domain"
import type { ReactElement } from "react"
import { Path, Svg } from "react-native-svg"

export function LogoMark({ size, color }: { size: number; color: string }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Path d={LOGO_PATH} fill={color} fillRule="evenodd" />
    </Svg>
  )
}
