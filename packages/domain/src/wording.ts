export const APP_NAME = "Construction Worker Check"

/** Sentences that the specification fixes, shown by the app and returned by the server. */
export const WORDING = {
  noInvitation: "No invitation found. Ask your employer to invite you.",
  wrongSite: "This code isn't for a site you're assigned to.",
  unfitForWork: "Speak to the site manager before entering.",
  deletionStopsCheckIn:
    "You have asked for your data to be deleted, so you can't check in. Speak to your employer.",
} as const
