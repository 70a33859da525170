import { phrase } from "./phrase"

export const APP_NAME = "Construction Worker Check"

/** Sentences that the specification fixes, shown by the app and returned by the server. */
export const WORDING = {
  noInvitation: phrase("No invitation found. Ask your employer to invite you."),
  wrongSite: phrase("This code isn't for a site you're assigned to."),
  unfitForWork: phrase("Speak to the site manager before entering."),
  deletionStopsCheckIn: phrase(
    "You have asked for your data to be deleted, so you can't check in. Speak to your employer.",
  ),
} as const
