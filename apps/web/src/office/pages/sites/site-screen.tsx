import type { ReactElement, ReactNode } from "react"
import type { Schemas } from "../../api/client"
import { printPage } from "../../api/files"
import { useRecord } from "../../api/queries"
import { useRecordId } from "../../lib/address"
import { LinkButton, TaskButton, type Weight } from "../../ui/buttons"
import { Screen } from "../../ui/layout"
import { Loaded } from "../../ui/loaded"
import { Notice } from "../../ui/status"

export type OfficeSite = Schemas["AdminSite"]

export function PrintPoster({ siteId, weight }: Weight & { siteId: string }): ReactElement {
  return (
    <TaskButton
      weight={weight}
      run={() => printPage("/admin/sites/{id}/poster", { path: { id: siteId } })}
    >
      Print the poster
    </TaskButton>
  )
}

export function SiteScreen({
  children,
}: {
  children: (site: OfficeSite) => ReactNode
}): ReactElement {
  const id = useRecordId()
  const home = `/sites/${id}`
  return (
    <Loaded query={useRecord("/admin/sites/{id}", { path: { id } })}>
      {(site) => (
        <Screen
          title={site.name}
          parent={{ title: "Sites", to: "/sites" }}
          tabs={{
            "Set-up": home,
            Crew: `${home}/crew`,
            "On site": `${home}/on-site`,
            "Warden links": `${home}/wardens`,
          }}
          actions={
            <>
              <LinkButton to={`/records?siteId=${id}`}>Records</LinkButton>
              <PrintPoster siteId={id} weight="main" />
            </>
          }
        >
          {!site.active && (
            <Notice tone="warning">This site is closed, so nobody can check in.</Notice>
          )}
          {children(site)}
        </Screen>
      )}
    </Loaded>
  )
}
