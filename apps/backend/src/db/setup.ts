import { MIGRATIONS_FOLDER } from "../paths"
import { READABLE_COLUMNS } from "./readable-columns"
import { DATABASE_ROLES } from "./scope"

const allRoles = Object.values(DATABASE_ROLES).join(", ")

// Roles belong to the whole cluster, so another database's server may be creating them too.
const CREATE_ROLES = `
do $$ declare wanted text; begin
  foreach wanted in array '{${allRoles}}'::text[] loop
    begin
      if to_regrole(wanted) is null then execute format('create role %I nologin', wanted); end if;
    exception when duplicate_object or unique_violation then null; end;
    begin
      if not pg_has_role(wanted, 'usage') then
        execute format('grant %I to current_user', wanted);
      end if;
    exception when unique_violation then null; end;
    if exists (select from pg_roles where rolname = wanted and (rolsuper or rolbypassrls)) then
      raise 'The role % must not be able to bypass row-level security', wanted;
    end if;
  end loop;
end $$`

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
  revoke all on all tables in schema public from ${allRoles};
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
do $$ begin
  if exists (select from pg_attribute
    where attrelid = 'files'::regclass and attname = 'content' and attstorage <> 'e')
  then alter table files alter content set storage external; end if;
end $$`

interface OwnerConnection {
  execute(sql: string): Promise<unknown>
  migrate(config: { migrationsFolder: string }): Promise<void>
}

/** Brings a database of any earlier release, or an empty one, up to date. Safe to repeat. */
export async function setUpDatabase(owner: OwnerConnection): Promise<void> {
  await owner.execute(CREATE_ROLES)
  await owner.migrate({ migrationsFolder: MIGRATIONS_FOLDER })
  await owner.execute(FORCE_AND_GRANT)
  await owner.execute(STORE_FILES_AS_THEY_ARE)
}
