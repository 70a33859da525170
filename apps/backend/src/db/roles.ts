import { DATABASE_ROLES } from "./scope"

export const ALL_ROLES = Object.values(DATABASE_ROLES).join(", ")

/** Stops with the cause and the cure where the server could not make its tables. */
export const CHECK_PRIVILEGES = `
do $$ begin
  if not has_database_privilege(current_database(), 'create')
    or not has_schema_privilege('public', 'create')
  then
    raise '%', format('%1$I may not create tables in the database %2$I. Connect to it as an administrator and run: '
      'grant create on database %2$I to %1$I; grant all on schema public to %1$I with grant option;',
      current_user, current_database());
  end if;
end $$`

/** Makes our roles and joins them, or stops with the cause and the cure. */
export const CREATE_ROLES = `
do $$
declare
  wanted text;
  missing text[];
  withheld text[];
  -- From PostgreSQL 16, a member may have a role's privileges and yet be unable to become it.
  switching text := case when current_setting('server_version_num')::int < 160000 then 'member' else 'set' end;
begin
  foreach wanted in array '{${ALL_ROLES}}'::text[] loop
    -- Roles belong to the whole cluster, so another database's server may be making them too.
    begin
      if to_regrole(wanted) is null then execute format('create role %I nologin', wanted); end if;
    exception
      when duplicate_object or unique_violation then null;
      when insufficient_privilege then
        missing := missing || format('create role %I; ', wanted);
        withheld := withheld || wanted;
        continue;
    end;
    begin
      if not (pg_has_role(wanted, 'usage') and pg_has_role(wanted, switching)) then
        execute format('grant %I to current_user', wanted);
        if not pg_has_role(wanted, switching) then raise insufficient_privilege; end if;
      end if;
    exception
      when unique_violation then null;
      when insufficient_privilege then withheld := withheld || wanted;
    end;
    if exists (select from pg_roles where rolname = wanted and (rolsuper or rolbypassrls)) then
      raise '%', format('The role %1$I can bypass row-level security. As an administrator, run: '
        'alter role %1$I nosuperuser nobypassrls;', wanted);
    end if;
  end loop;
  if withheld is not null then
    raise '%', format('%1$I may not make or use the server''s roles. As an administrator, run: %2$sgrant %3$s to %1$I%4$s;',
      current_user, array_to_string(missing, ''), array_to_string(withheld, ', '),
      case when switching = 'set' then ' with inherit true, set true' end);
  end if;
end $$`

/** A hardened database withholds the schema from everyone who isn't named. */
export const GRANT_SCHEMA = `
do $$ declare wanted text; begin
  foreach wanted in array '{${ALL_ROLES}}'::text[] loop
    continue when has_schema_privilege(wanted, 'public', 'usage');
    execute format('grant usage on schema public to %I', wanted);
    if not has_schema_privilege(wanted, 'public', 'usage') then
      raise '%', format('The server''s roles may not use the schema public. Connect to %2$I as an administrator and run: '
        'grant all on schema public to %1$I with grant option;', current_user, current_database());
    end if;
  end loop;
end $$`
