/** A hard hat with a tick, as an SVG path on a 64 by 64 grid. Fill it with the even-odd rule. */
export const LOGO_PATH =
  "M9 43v-5a23 23 0 0 1 13-20.7V25h2.5V14a3 3 0 0 1 3-3h9a3 3 0 0 1 3 3v11H42v-7.7A23 23 0 0 1 55 38v5ZM23.5 34l6.5 6.5L41 29.5l-2.8-2.8L30 34.9l-3.7-3.7ZM6 45.5h52a2.5 2.5 0 0 1 .5 5Q44 54 32 54T5.5 50.5a2.5 2.5 0 0 1 .5-5Z"
