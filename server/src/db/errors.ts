import { fieldRefusal, Refusal } from '@weftwatch/domain/refusal';
import pg from 'pg';
import { ConnectionError, DatabaseError, UniqueConstraintError } from 'sequelize';

// The database guards uniqueness, since a check made beforehand could be raced.
const duplicates: Record<string, () => Refusal> = {
  users_email_key: () => fieldRefusal('email_taken', 'email'),
  members_one_factory: () => new Refusal('already_in_factory'),
  members_unique_staff_number: () => fieldRefusal('duplicate_staff_number', 'staffNumber'),
  users_pkey: () => new Refusal('id_in_use'),
  looms_unique_code: () => fieldRefusal('duplicate_loom_code', 'code'),
  stop_reasons_unique_label: () => fieldRefusal('duplicate_name', 'label'),
  stop_reasons_unique_code: () => fieldRefusal('duplicate_stop_code', 'code'),
  defect_types_unique_label: () => fieldRefusal('duplicate_name', 'label'),
  styles_unique_name: () => fieldRefusal('duplicate_name', 'name'),
  pay_adjustments_pkey: () => new Refusal('id_in_use'),
  loom_setups_pkey: () => new Refusal('id_in_use'),
  stoppages_pkey: () => new Refusal('id_in_use'),
  status_periods_pkey: () => new Refusal('id_in_use'),
};

// Lost connections, a read-only database, deadlocks, lack of resources, timeouts and shutdowns.
const PASSING_FAULT = /^(08|25006|40|53|57)/;

/** The refusal that a database error stands for, if it stands for one. */
export const refusalOfDatabaseError = (error: unknown) => {
  if (error instanceof ConnectionError) return new Refusal('unavailable');
  if (!(error instanceof DatabaseError || error instanceof UniqueConstraintError)) return undefined;

  const cause: Error = error.parent;
  // An error that PostgreSQL did not send is a broken connection.
  if (!(cause instanceof pg.DatabaseError) || PASSING_FAULT.test(cause.code ?? '')) {
    return new Refusal('unavailable');
  }
  return duplicates[cause.constraint ?? '']?.();
};
