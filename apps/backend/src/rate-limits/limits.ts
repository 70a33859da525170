/**
 * A network's limits leave room for 200 workers and their typos behind one router. An invitee's
 * limit is more than one network can use up, so a stranger elsewhere locks out only themselves.
 */
export const LIMITS = {
  missesByNetwork: { tries: 500, minutes: 15 },
  lookUpsByInviteeOnNetwork: { tries: 30, minutes: 15 },
  mailsByInviteeOnNetwork: { tries: 5, minutes: 15 },
  mailsByNetwork: { tries: 600, minutes: 15 },
  mailsByInvitee: { tries: 30, minutes: 60 },
  guessesByInviteeOnNetwork: { tries: 10, minutes: 15 },
  guessesByNetwork: { tries: 1000, minutes: 15 },
  guessesByInvitee: { tries: 60, minutes: 60 },
} as const

export type LimitName = keyof typeof LIMITS
