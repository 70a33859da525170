import { MIGRATIONS_FOLDER } from "../paths"
import { READABLE_COLUMNS } from "./readable-columns"
import { ALL_ROLES, CHECK_PRIVILEGES, CREATE_ROLES, GRANT_SCHEMA } from "./roles"
import { DATABASE_ROLES } from "./scope"

// Servers that start together wait for each other. The lock lasts only as long as its transaction,
// since a pooler would hand a session's lock on to someone else. A large database takes longer to
// migrate than many hosts allow a statement.
const BEGIN_ALONE = `begin; set local statement_timeout = 0; select pg_advisory_xact_lock(${0x637763});`

const NARROW_READS = READABLE_COLUMNS.map(
  ([role, table, columns]) => `
  revoke select on ${table} from ${DATABASE_ROLES[role]};
  grant select (${columns}) on ${table} to ${DATABASE_ROLES[role]};`,
).join("")

// drizzle-kit emits neither FORCE nor grants. A role is granted what its policies name, no more.
const FORCE_AND_GRANT = `
do $$ declare entry record; begin
  for entry in select oid::regclass as name from pg_class
    where relnamespace = 'public'::regnamespace and relrowsecurity and not relforcerowsecurity
  loop
    execute format('alter table %s force row level security', entry.name);
  end loop;
  revoke all on all tables in schema public from ${ALL_ROLES};
  grant select, insert, update, delete on all tables in schema public to ${DATABASE_ROLES.system};
  for entry in select tablename, cmd, unnest(roles) as grantee from pg_policies
    where schemaname = 'public' and cmd <> 'ALL'
  loop
    execute format('grant %s on %I to %I', entry.cmd, entry.tablename, entry.grantee);
  end loop;
  ${NARROW_READS}
end $$`

// Nor storage. Files are compressed already, and a slice of one can then be read on its own.
const STORE_FILES_AS_THEY_ARE = `
do $$ declare entry record; begin
  for entry in select attrelid::regclass as name from pg_attribute
    where attrelid in ('files'::regclass, 'file_slices'::regclass)
      and attname = 'content' and attstorage <> 'e'
  loop
    execute format('alter table %s alter content set storage external', entry.name);
  end loop;
end $$`

// A role that no policy names is shown no rows, so its backup would succeed and be empty. This
// policy grants nothing, and stops such a role. Calling the function immutable has the planner
// run it once and drop it; a plan that depends on policies is never reused for another role.
const REFUSE_OTHER_ROLES = `
create or replace function refuse_other_roles() returns boolean
language plpgsql immutable parallel safe as $$ begin
  if current_user = any('{${ALL_ROLES}}'::name[])
    or pg_has_role('${DATABASE_ROLES.system}', 'usage')
  then return false; end if;
  raise insufficient_privilege using message = format(
    'Row policies hide every record from %1$I. To back up, connect as the database''s owner, '
    'or have an administrator run: alter role %1$I bypassrls;', current_user);
end $$;
grant execute on function refuse_other_roles to public;
do $$ declare entry record; begin
  for entry in select oid::regclass as name from pg_class c
    where relnamespace = 'public'::regnamespace and relrowsecurity
      and not exists (select from pg_policy where polrelid = c.oid and polname = 'others_refused')
  loop
    execute format('create policy others_refused on %s using (refuse_other_roles())', entry.name);
  end loop;
end $$`

interface OwnerConnection {
  execute(sql: string): Promise<unknown>
  migrate(config: { migrationsFolder: string }): Promise<void>
}

/** Brings a database of any earlier release, or an empty one, up to date. Safe to repeat. */
export async function setUpDatabase(owner: OwnerConnection): Promise<void> {
  const runAlone = (...steps: string[]): Promise<unknown> =>
    owner.execute(`${BEGIN_ALONE} ${steps.join(";")}; commit`)

  await runAlone(CHECK_PRIVILEGES, CREATE_ROLES, GRANT_SCHEMA)
  await owner.execute(BEGIN_ALONE)
  // Drizzle commits once it has migrated.
  await owner.migrate({ migrationsFolder: MIGRATIONS_FOLDER })
  await runAlone(FORCE_AND_GRANT, STORE_FILES_AS_THEY_ARE, REFUSE_OTHER_ROLES)
}
