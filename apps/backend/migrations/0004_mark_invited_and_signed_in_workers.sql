-- Every earlier worker was invited when added. Whoever has a token, or sent anything, has signed in.
update workers set invited_at = created_at, first_signed_in_at = least(
  (select min(last_used_at) from worker_tokens where worker_id = workers.id),
  (select min(synced_at) from attendance where worker_id = workers.id),
  (select min(created_at) from files where worker_id = workers.id),
  (select min(at) from period_steps where worker_id = workers.id and client_id is not null),
  (select min(requested_at) from deletion_requests where worker_id = workers.id)
);
