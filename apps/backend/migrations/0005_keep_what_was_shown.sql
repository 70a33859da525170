-- Visits so far were all signed in English, under these words. Their names are fixed as they stand now.
-- ALTER writes the table afresh and builds each index whole. UPDATE is far slower, and doubles their size.
do $$ begin
if not exists (select from attendance) then return; end if;
execute format($alter$
  alter table attendance
    alter site_name type text using %L::jsonb ->> site_id::text,
    alter shown type jsonb using jsonb_build_object('fullName', %L::jsonb -> worker_id::text) || '{
      "language": "en",
      "requiredPpe": [],
      "statements": {
        "ppe": "I am wearing the required PPE.",
        "ramsAck": "I have read and will follow the site RAMS.",
        "fitForWork": "I am well, rested and free of drink or drugs.",
        "masterAgreementAccepted": "I accept the site''s master safety agreement."}}',
    alter check_out_source type text using case
      when ended_at is null then null
      when end_guess is not null then 'guessed'
      when check_out_method = 'admin' then 'entered'
      else 'phone' end $alter$,
  (select jsonb_object_agg(id, name) from sites),
  (select jsonb_object_agg(id, full_name) from workers));
analyze attendance;
end $$;
