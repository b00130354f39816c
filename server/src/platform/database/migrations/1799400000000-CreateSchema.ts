import type { MigrationInterface, QueryRunner } from 'typeorm';

const CREATE_SCHEMA_SQL = `
  CREATE TABLE users (
    id uuid NOT NULL,
    email text NOT NULL,
    role text NOT NULL,
    password_hash text,
    created_at timestamptz NOT NULL,
    UNIQUE (email),
    PRIMARY KEY (id)
  );

  CREATE TABLE sessions (
    id uuid NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    generation integer NOT NULL,
    refreshed_at timestamptz NOT NULL,
    PRIMARY KEY (id)
  );
  CREATE INDEX sessions_user_id_idx ON sessions (user_id);

  CREATE TABLE one_time_codes (
    email text NOT NULL,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (email)
  );

  CREATE TABLE driver_profiles (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    full_name text NOT NULL,
    search_name text NOT NULL,
    national_id text NOT NULL,
    birth_date date NOT NULL,
    tax_id text NOT NULL,
    tax_address text NOT NULL,
    phone text NOT NULL,
    contact_email text NOT NULL,
    employment text NOT NULL,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (user_id)
  );

  CREATE TABLE documents (
    id uuid NOT NULL,
    driver_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    chain_id uuid NOT NULL,
    version integer NOT NULL,
    is_current boolean NOT NULL,
    revision integer NOT NULL,
    type text NOT NULL,
    number text NOT NULL,
    issue_date date,
    expiry_date date,
    categories text[] NOT NULL,
    notes text,
    expiry_set_at timestamptz NOT NULL,
    submitted_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (id)
  );
  CREATE INDEX documents_driver_id_idx ON documents (driver_id);
  CREATE UNIQUE INDEX documents_chain_id_partial_idx ON documents (chain_id) WHERE is_current;

  CREATE TABLE document_tombstones (
    driver_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    document_id uuid NOT NULL,
    PRIMARY KEY (driver_id, document_id)
  );

  CREATE TABLE files (
    id uuid NOT NULL,
    owner_id uuid REFERENCES users ON DELETE SET NULL,
    document_id uuid REFERENCES documents ON DELETE SET NULL,
    page integer,
    mime text NOT NULL,
    size_bytes integer NOT NULL,
    pdf_page_count integer,
    expires_at timestamptz,
    PRIMARY KEY (id)
  );
  CREATE INDEX files_owner_id_idx ON files (owner_id);
  CREATE INDEX files_document_id_idx ON files (document_id);
  CREATE INDEX files_expires_at_partial_idx ON files (expires_at) WHERE expires_at IS NOT NULL;

  CREATE TABLE companies (
    id uuid NOT NULL,
    name text NOT NULL,
    tax_id text NOT NULL,
    invite_code text NOT NULL,
    mandatory_types text[] NOT NULL,
    UNIQUE (tax_id),
    UNIQUE (invite_code),
    PRIMARY KEY (id)
  );

  CREATE TABLE company_members (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    PRIMARY KEY (user_id)
  );

  CREATE TABLE company_links (
    driver_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    status text NOT NULL,
    revision integer NOT NULL,
    selfie_file_id uuid REFERENCES files ON DELETE SET NULL,
    reason text,
    requested_at timestamptz NOT NULL,
    decided_at timestamptz,
    decided_by uuid REFERENCES users ON DELETE SET NULL,
    PRIMARY KEY (driver_id)
  );
  CREATE INDEX company_links_company_id_idx ON company_links (company_id);
  CREATE INDEX company_links_selfie_file_id_idx ON company_links (selfie_file_id);
  CREATE INDEX company_links_decided_by_idx ON company_links (decided_by);

  CREATE TABLE document_reviews (
    id bigserial NOT NULL,
    document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
    company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    reviewer_id uuid REFERENCES users ON DELETE SET NULL,
    decision text NOT NULL,
    reason text,
    is_effective boolean NOT NULL,
    decided_at timestamptz NOT NULL,
    PRIMARY KEY (id)
  );
  CREATE INDEX document_reviews_document_id_idx ON document_reviews (document_id);
  CREATE INDEX document_reviews_reviewer_id_idx ON document_reviews (reviewer_id);
  CREATE UNIQUE INDEX document_reviews_company_id_document_id_partial_idx
    ON document_reviews (company_id, document_id) WHERE is_effective;

  CREATE TABLE notification_prefs (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    push_enabled boolean NOT NULL,
    email_enabled boolean NOT NULL,
    lead_days integer[] NOT NULL,
    time_zone text NOT NULL,
    language text NOT NULL,
    PRIMARY KEY (user_id)
  );

  CREATE TABLE device_registrations (
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    push_token text NOT NULL,
    platform text NOT NULL,
    registered_at timestamptz NOT NULL,
    PRIMARY KEY (session_id)
  );

  CREATE TABLE notices (
    id uuid NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    collapse_key text NOT NULL,
    payload jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    first_acknowledged_at timestamptz,
    acknowledged_push_tokens text[] NOT NULL,
    UNIQUE (user_id, collapse_key),
    PRIMARY KEY (id)
  );

  CREATE TABLE reminder_schedules (
    document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
    check_at timestamptz,
    PRIMARY KEY (document_id)
  );
  CREATE INDEX reminder_schedules_check_at_idx ON reminder_schedules (check_at);

  CREATE TABLE reminder_logs (
    document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
    expiry_date date NOT NULL,
    lead_day integer NOT NULL,
    sent_at timestamptz NOT NULL,
    status text NOT NULL,
    PRIMARY KEY (document_id, expiry_date, lead_day)
  );
  CREATE INDEX reminder_logs_sent_at_partial_idx ON reminder_logs (sent_at) WHERE status = 'sent';

  CREATE TABLE outgoing_mails (
    id bigserial NOT NULL,
    recipient text NOT NULL,
    subject text NOT NULL,
    text text NOT NULL,
    document_id uuid REFERENCES documents ON DELETE CASCADE,
    refusal_count integer NOT NULL DEFAULT 0,
    retry_at timestamptz,
    PRIMARY KEY (id)
  );
  CREATE INDEX outgoing_mails_document_id_idx ON outgoing_mails (document_id);

  CREATE TABLE rate_limits (
    key character varying(255) NOT NULL,
    points integer NOT NULL DEFAULT 0,
    expire bigint,
    PRIMARY KEY (key)
  );`;

const DROP_SCHEMA_SQL = `
  DROP TABLE rate_limits, outgoing_mails, reminder_logs, reminder_schedules, notices,
    device_registrations, notification_prefs, document_reviews, company_links, company_members,
    companies, files, document_tombstones, documents, driver_profiles, one_time_codes,
    sessions, users`;

export class CreateSchema1799400000000 implements MigrationInterface {
  readonly name = 'CreateSchema1799400000000';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(CREATE_SCHEMA_SQL);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(DROP_SCHEMA_SQL);
  }
}
