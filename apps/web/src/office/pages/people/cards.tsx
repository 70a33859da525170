import { cardStanding, type CardStanding, formatDate } from "@cwc/domain"
import type { ReactElement } from "react"
import { api, byId, type Schemas } from "../../api/client"
import { type ParamsOf, useList } from "../../api/queries"
import { useChoice, useSearchFilter } from "../../lib/address"
import { daysAfter, monthEndOf, monthStartOf, ukToday } from "../../lib/uk-calendar"
import { Picture } from "../../ui/attachments"
import { PushButton, TaskButton } from "../../ui/buttons"
import { ConfirmButton, DialogButton } from "../../ui/dialogs"
import { Filters, MenuFilter, SearchFilter } from "../../ui/filters"
import { Facts, Muted, Row } from "../../ui/layout"
import { Pill, type Standing } from "../../ui/status"
import { PagedTable } from "../../ui/table"
import { SiteFilter, useSiteFilter } from "../sites/site-names"
import { PeopleScreen } from "./people-screen"
import { workerCell } from "./worker-name"

const VIEWS = {
  all: "All cards",
  month: "Run out this month",
  due: "Expired or expiring",
  unverified: "Not verified",
}

export function cardQuery(view: keyof typeof VIEWS): ParamsOf<"/admin/certifications">["query"] {
  const today = ukToday()
  const queries = {
    all: {},
    month: { expiresFrom: monthStartOf(today), expiresTo: monthEndOf(today) },
    due: { expiresTo: daysAfter(today, 30) },
    unverified: { verified: "false" },
  }
  return { workerActive: "true", hideRenewed: "true", ...queries[view] }
}

type Card = Schemas["NamedCertification"]

const EXPIRY: Record<CardStanding, Standing | null> = {
  valid: null,
  expiring: ["Expiring", "warning"],
  expired: ["Expired", "danger"],
}

function expiryCell({ expiresOn }: Card): ReactElement {
  const standing = EXPIRY[cardStanding(expiresOn, ukToday())]
  return (
    <Row>
      {formatDate(expiresOn)}
      {standing && <Pill is={standing} />}
    </Row>
  )
}

function cardActions(card: Card): ReactElement {
  return (
    <>
      <DialogButton
        label={card.verified ? "View" : "Verify"}
        title={`${card.fullName}: ${card.type}`}
      >
        {(close) => (
          <>
            <Picture url={card.photoUrl} alt={`The ${card.type} card`} />
            <Facts facts={{ Number: card.number, Expires: formatDate(card.expiresOn) }} />
            <Row>
              <PushButton onClick={close}>Close</PushButton>
              {!card.verified && (
                <TaskButton
                  weight="main"
                  done="Card verified."
                  run={() =>
                    api.POST("/admin/certifications/{id}/verify", byId(card.id)).then(close)
                  }
                >
                  I have checked this card
                </TaskButton>
              )}
            </Row>
          </>
        )}
      </DialogButton>
      <ConfirmButton
        label="Remove"
        title="Remove this card?"
        done="Card removed."
        run={() => api.DELETE("/admin/certifications/{id}", byId(card.id))}
      >
        {card.fullName}'s {card.type} will no longer count. Only they can add it again.
      </ConfirmButton>
    </>
  )
}

export function CardTable({ query }: ParamsOf<"/admin/certifications">): ReactElement {
  return (
    <PagedTable
      label="Cards"
      list={useList("/admin/certifications", { query })}
      empty={["No cards here", "Workers add their cards in the app, under Profile."]}
      columns={{
        Name: !query?.workerId && workerCell,
        Card: (card) => (
          <>
            {card.type}
            <Muted>{card.number}</Muted>
          </>
        ),
        Expires: expiryCell,
        Checked: (card) => (
          <Pill is={card.verified ? ["Verified", "success"] : ["Not verified", "plain"]} />
        ),
      }}
      actions={cardActions}
    />
  )
}

export function CardsPage(): ReactElement {
  const show = useChoice("show", VIEWS) ?? "all"
  const query = { ...cardQuery(show), siteId: useSiteFilter(), search: useSearchFilter() }
  return (
    <PeopleScreen>
      <Filters>
        <SearchFilter />
        <MenuFilter name="show" label="Show" value={show} options={VIEWS} />
        <SiteFilter />
      </Filters>
      <CardTable query={query} />
    </PeopleScreen>
  )
}
