ALTER POLICY "site_manager_select" ON "files" TO cwc_site_manager USING (company_id = nullif(current_setting('cwc.company_id', true), '')::uuid and case purpose
  when 'document' then id in (select unnest(array[v.file_id, md5('repaired ' || v.file_id::text)::uuid])
    from document_versions v)
  when 'certification' then (select true from certifications c where c.worker_id = files.worker_id and files.id in (case when c.removed_at is null then c.photo_file_id end) limit 1)
  else (select true from document_signatures c where c.worker_id = files.worker_id and files.id in (c.signature_file_id, c.stamped_file_id) limit 1)
    or (select true from declarations c where c.worker_id = files.worker_id and files.id in (c.signature_file_id) limit 1) end);