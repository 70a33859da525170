import { countStatuses } from "@cwc/domain"
import type { ReactElement } from "react"
import { INPUT_CLASSES } from "../../shared/text-field"
import type { Moment } from "../hooks/use-phone"
import type { Search } from "../hooks/use-search"
import { Summary } from "./summary"

/** The count and the search, which stay at hand however far down the list is scrolled. */
export function ListHead({ search, ...moment }: Moment & { search: Search }): ReactElement {
  const { text, setText, found } = search
  return (
    <>
      <div className="pinned top-0 z-10 -mx-4 border-b border-divider bg-background px-4 pt-1 pb-2">
        <Summary {...moment} counts={countStatuses(moment.view.standings)} />
        <input
          type="search"
          aria-label="Find a name"
          placeholder="Find a name"
          autoComplete="off"
          autoCorrect="off"
          spellCheck={false}
          className={`${INPUT_CLASSES} mt-2`}
          value={text}
          // So that the next name is typed over the last.
          onClick={({ currentTarget }) => currentTarget.select()}
          onChange={({ target }) => {
            setText(target.value)
            // The first match goes just under the box, clear of the keyboard.
            target.parentElement?.parentElement?.scrollIntoView()
          }}
        />
      </div>
      {found.length === 0 && (
        <p className="mt-4">
          {text.trim()
            ? `Nobody listed matches “${text.trim()}”.`
            : "Nobody is listed for this site."}
        </p>
      )}
    </>
  )
}
