/**
 * A network's limits leave room for 200 workers and their typos behind one router. An account's
 * limit is more than one network can use up, so a stranger elsewhere locks out only themselves.
 */
export const LIMITS = {
  missesByNetwork: { tries: 500, minutes: 15 },
  staffMissesByNetwork: { tries: 50, minutes: 15 },
  lookUpsByAccountOnNetwork: { tries: 30, minutes: 15 },
  mailsByAccountOnNetwork: { tries: 5, minutes: 15 },
  mailsByNetwork: { tries: 600, minutes: 15 },
  mailsByAccount: { tries: 30, minutes: 60 },
  guessesByAccountOnNetwork: { tries: 10, minutes: 15 },
  guessesByNetwork: { tries: 1000, minutes: 15 },
  guessesByAccount: { tries: 60, minutes: 60 },
} as const

export type LimitName = keyof typeof LIMITS
