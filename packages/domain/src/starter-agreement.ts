/** What a new site's master safety agreement says until the office edits it. */
export const STARTER_AGREEMENT = `While I am on this site:

1. I will check in when I arrive and check out when I leave, so that the fire roll call is right.
2. I will wear the PPE that this site requires, and anything more that my RAMS requires.
3. I will do only work that I am trained and authorised to do, and will get a permit for hot work, digging and work on live services.
4. I will not alter a scaffold, guard or barrier.
5. I will keep to the walkways, and keep escape routes clear.
6. I will report every accident and near miss on the day that it happens.
7. On hearing the alarm I will go straight to the assembly point, and stay until I am told to leave.

I may stop any work that I believe is unsafe, and will not be penalised for it.`
