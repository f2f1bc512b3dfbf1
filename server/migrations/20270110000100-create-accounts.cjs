// PostgreSQL runs the statements of one query in one transaction.
const UP_SQL = `
  CREATE TABLE companies (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    vat text NOT NULL CHECK (vat ~ '^[0-9]{9}$'),
    tax_office text NOT NULL,
    address text NOT NULL,
    phone text,
    language text NOT NULL CHECK (language IN ('en', 'el')),
    time_zone text NOT NULL,
    season_start date NOT NULL,
    default_tolerance_pct numeric(6, 3) NOT NULL CHECK (default_tolerance_pct BETWEEN 0 AND 100),
    completed_setup_steps text[] NOT NULL DEFAULT '{}',
    version bigint NOT NULL,
    sync_version bigint NOT NULL
  );

  CREATE TABLE users (
    uid uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    email text NOT NULL UNIQUE,
    display_name text NOT NULL,
    role text NOT NULL CHECK (role IN ('operator', 'admin', 'accountant')),
    active boolean NOT NULL,
    password_hash text,
    invitation_id uuid,
    code_hash text,
    code_expires_at timestamptz,
    CHECK (password_hash IS NULL OR code_hash IS NULL),
    CHECK ((code_hash IS NULL) = (code_expires_at IS NULL))
  );
  CREATE INDEX ON users (company_id);

  CREATE TABLE devices (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    hardware_id text NOT NULL,
    name text NOT NULL,
    prefix text NOT NULL,
    UNIQUE (company_id, hardware_id),
    UNIQUE (company_id, prefix)
  );

  CREATE TABLE sessions (
    token_hash text PRIMARY KEY,
    user_uid uuid NOT NULL REFERENCES users,
    device_id uuid NOT NULL REFERENCES devices,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON sessions (user_uid);

  CREATE TABLE login_failures (
    email text NOT NULL,
    ip_address text NOT NULL,
    failure_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (email, ip_address)
  );
  CREATE INDEX ON login_failures (expires_at);

  CREATE TABLE notices (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    user_uid uuid NOT NULL REFERENCES users,
    device_id uuid NOT NULL REFERENCES devices,
    pending_count integer NOT NULL CHECK (pending_count > 0),
    is_dismissed boolean NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (user_uid, device_id)
  );
  CREATE INDEX ON notices (company_id);
`;

module.exports = {
  up: ({ sequelize }) => sequelize.query(UP_SQL),
  down: ({ sequelize }) =>
    sequelize.query('DROP TABLE notices, login_failures, sessions, devices, users, companies'),
};
