import { SECOND_MS } from "@cwc/domain"
import { useQueryClient } from "@tanstack/react-query"
import { type ReactElement, useEffect } from "react"
import { Link } from "react-router"
import { answerOf, api } from "../../api/client"
import { readWholeList, useRecord } from "../../api/queries"
import { counted } from "../../lib/counted"
import { ConfirmButton } from "../../ui/dialogs"
import { Notice } from "../../ui/status"

const MOST_IN_ONE_REQUEST = 10_000

async function inviteTheRest(): Promise<{ invited: number }> {
  const workers = await readWholeList("/admin/workers", {
    query: { active: "true", invitationState: "not_invited" },
  })
  const workerIds = workers.slice(0, MOST_IN_ONE_REQUEST).map(({ id }) => id)
  return answerOf(api.POST("/admin/workers/invitations", { body: { workerIds } }))
}

/** Offers to invite those who were imported, and follows the mail as it goes. */
export function InvitationProgress(): ReactElement {
  const cache = useQueryClient()
  const current = { query: { active: "true" } }
  const counts = useRecord("/admin/workers/counts", current).data
  const {
    not_invited: uninvited = 0,
    mail_waiting: waiting = 0,
    mail_failed: failed = 0,
    invited = 0,
  } = counts?.byInvitationState ?? {}
  const isSending = waiting > 0
  useEffect(() => {
    if (!isSending) return
    const timer = setInterval(
      () =>
        cache.invalidateQueries({ queryKey: ["/admin/workers/counts"] }, { cancelRefetch: false }),
      SECOND_MS,
    )
    return () => {
      clearInterval(timer)
      void cache.invalidateQueries({ queryKey: ["/admin/workers"] })
    }
  }, [cache, isSending])
  return (
    <>
      {uninvited > 0 && (
        <Notice
          action={
            <ConfirmButton
              label="Send invitations"
              weight="main"
              run={inviteTheRest}
              done={(sent) => `${counted(sent.invited, "invitation")} on the way.`}
            >
              {counted(uninvited, "worker")} will be mailed a link to the app.
            </ConfirmButton>
          }
        >
          {counted(uninvited, "worker")} not invited yet.
        </Notice>
      )}
      {isSending && (
        <Notice
          action={
            <progress aria-label="Invitations sent" value={invited} max={invited + waiting} />
          }
        >
          {counted(waiting, "invitation")} still to go. You can leave this page.
        </Notice>
      )}
      {failed > 0 && (
        <Notice tone="warning">
          {counted(failed, "invitation")} couldn't be sent.{" "}
          <Link to="/people/mail?status=failed">See why</Link>
        </Notice>
      )}
    </>
  )
}
