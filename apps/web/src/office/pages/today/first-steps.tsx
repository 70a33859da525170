import clsx from "clsx"
import { CheckIcon } from "lucide-react"
import type { ReactElement, ReactNode } from "react"
import { LIVE, useRecord } from "../../api/queries"
import { LinkButton } from "../../ui/buttons"
import { Muted, PANEL, Row, Section } from "../../ui/layout"
import { InvitationProgress } from "../people/invitation-progress"
import { InviteWorker } from "../people/invite"
import { PrintPoster } from "../sites/site-screen"
import { NewWardenLink } from "../sites/warden-links"

function Steps({ siteId }: { siteId: string | undefined }): ReactElement {
  const [ofSite, hasSite] = [{ path: { id: siteId ?? "" } }, { enabled: Boolean(siteId) }]
  const site = useRecord("/admin/sites/{id}", ofSite, hasSite).data
  const links = useRecord("/admin/sites/{id}/roll-call-links", ofSite, hasSite).data
  const workers = useRecord("/admin/workers/counts", { query: { active: "true" } }, LIVE).data
  const steps = [
    {
      title: "Add your first site",
      about: "Its name and where it is. The rest has starting values.",
      isDone: Boolean(siteId),
      action: !siteId && (
        <LinkButton weight="main" to="/sites/new">
          Add a site
        </LinkButton>
      ),
    },
    {
      title: "Invite your workers",
      about: "Each gets an e-mail with a link to the app.",
      isDone: workers && workers.total > (workers.byInvitationState.not_invited ?? 0),
      action: site && (
        <>
          <InviteWorker />
          <LinkButton to="/people/import">Import a list</LinkButton>
        </>
      ),
    },
    {
      title: "Put them in the site's crew",
      about: "Only its crew can check in at a site.",
      isDone: Boolean(site?.assignedWorkerIds.length),
      action: site && <LinkButton to={`/sites/${site.id}/crew`}>Open the crew</LinkButton>,
    },
    {
      title: "Give your fire warden a link",
      about: "It opens the roll call on their phone, with no sign-in.",
      isDone: Boolean(links?.items.length),
      action: site && <NewWardenLink siteId={site.id} />,
    },
    {
      title: "Put the poster on the gate",
      about: "Workers scan it to check in.",
      action: site && <PrintPoster siteId={site.id} />,
    },
  ]
  return (
    <Section title="First steps" about="This list goes when your first worker checks in.">
      <InvitationProgress />
      <ol className={clsx(PANEL, "divide-y divide-divider")}>
        {steps.map(({ title, about, isDone, action }, index) => (
          <li key={title} className="flex flex-wrap items-center gap-3 py-3">
            <span
              className={clsx(
                "flex size-8 items-center justify-center rounded-full text-sm font-bold",
                isDone ? "bg-success-tint text-success" : "bg-muted",
              )}
            >
              {isDone ? <CheckIcon size={18} role="img" aria-label="Done" /> : index + 1}
            </span>
            <p className="flex-[1_1_14rem] font-semibold">
              {title}
              <Muted>{about}</Muted>
            </p>
            <Row>{action}</Row>
          </li>
        ))}
      </ol>
    </Section>
  )
}

/** What a new company has to do, until someone has checked in. */
export function FirstSteps({ siteId }: { siteId: string | undefined }): ReactNode {
  const visits = useRecord("/admin/attendance", { query: { limit: 1 } }, LIVE)
  return visits.data?.items.length === 0 && <Steps siteId={siteId} />
}
