-- The tables' owner must see every row. Start-up forces row security again after migrating.
ALTER TABLE assignments NO FORCE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE site_workers NO FORCE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE site_rams NO FORCE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE pay_periods NO FORCE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE period_steps NO FORCE ROW LEVEL SECURITY;--> statement-breakpoint
-- An assignment that no site accounts for is taken as given by hand, so it still stands.
UPDATE assignments SET by_hand = true WHERE NOT EXISTS (
  SELECT FROM site_workers crew JOIN site_rams rams USING (site_id)
  WHERE crew.worker_id = assignments.worker_id AND rams.document_id = assignments.document_id
);--> statement-breakpoint
UPDATE pay_periods SET settled = true
WHERE id IN (SELECT period_id FROM period_steps WHERE state = 'paid');
