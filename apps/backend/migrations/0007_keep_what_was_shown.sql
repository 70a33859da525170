-- Visits so far were all signed in English, under these words. Their names are fixed as they stand now.
update attendance a set
  site_name = s.name,
  shown = jsonb_build_object(
    'language', 'en',
    'fullName', w.full_name,
    'requiredPpe', '[]'::jsonb,
    'statements', jsonb_build_object(
      'ppe', 'I am wearing the required PPE.',
      'ramsAck', 'I have read and will follow the site RAMS.',
      'fitForWork', 'I am well, rested and free of drink or drugs.',
      'masterAgreementAccepted', 'I accept the site''s master safety agreement.')),
  check_out_source = case
    when a.ended_at is null then null
    when a.end_guess is not null then 'guessed'
    when a.check_out_method = 'admin' then 'entered'
    else 'phone' end
from sites s, workers w
where s.id = a.site_id and w.id = a.worker_id;
