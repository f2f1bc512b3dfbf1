const UP_SQL = `
  CREATE TABLE receipts (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    year integer NOT NULL,
    number integer NOT NULL CHECK (number > 0),
    provisional_number text NOT NULL,
    producer_id uuid NOT NULL REFERENCES producers,
    product_id uuid NOT NULL REFERENCES products,
    -- No foreign key: a size can be removed while an offline phone still uses it.
    size_id uuid,
    operator_uid uuid NOT NULL REFERENCES users,
    operator_name text NOT NULL,
    sender_name text,
    is_author_disabled boolean NOT NULL,
    transporter text NOT NULL CHECK (transporter IN ('producer', 'buyer', 'third')),
    transport_plate text,
    expected_kg numeric(10, 3) CHECK (expected_kg > 0),
    net_total_kg numeric(10, 3) NOT NULL,
    doc_type text NOT NULL,
    note text,
    snapshot jsonb NOT NULL,
    revision integer NOT NULL CHECK (revision > 0),
    is_void boolean NOT NULL,
    review jsonb,
    shared_revision integer,
    email_id uuid CHECK (email_id IS NOT NULL OR email_state <> 'queued'),
    email_state text NOT NULL
      CHECK (email_state IN ('waiting_for_photos', 'queued', 'sent', 'failed', 'no_address')),
    sent_at timestamptz,
    sent_to text,
    created_at timestamptz NOT NULL,
    issued_at timestamptz NOT NULL,
    issued_on date NOT NULL,
    received_at timestamptz NOT NULL,
    input_hash text NOT NULL,
    weighing_count integer NOT NULL,
    version bigint NOT NULL,
    UNIQUE (company_id, year, number),
    CHECK (CASE WHEN is_void THEN net_total_kg = 0 ELSE net_total_kg > 0 END)
  );
  CREATE INDEX ON receipts (company_id, version);
  CREATE INDEX ON receipts (producer_id);

  CREATE TABLE weighings (
    receipt_id uuid NOT NULL REFERENCES receipts,
    id uuid NOT NULL,
    seq integer NOT NULL,
    gross_kg numeric(7, 3) NOT NULL,
    crates integer NOT NULL,
    crate_weight_kg numeric(6, 3) NOT NULL,
    container_tare_kg numeric(7, 3) NOT NULL,
    tare_kg numeric(7, 3) NOT NULL CHECK (tare_kg = crates * crate_weight_kg + container_tare_kg),
    net_kg numeric(7, 3) NOT NULL CHECK (net_kg > 0 AND net_kg = gross_kg - tare_kg),
    -- No foreign key: a receipt can arrive before its photos.
    photo_checksum text,
    is_photo_stored boolean NOT NULL,
    is_photo_lost boolean NOT NULL,
    read_kg numeric(7, 3),
    read_confidence double precision,
    read_state text NOT NULL CHECK (read_state IN ('read', 'manual')),
    is_reading_replaced boolean NOT NULL,
    confirmed_at timestamptz NOT NULL,
    PRIMARY KEY (receipt_id, id)
  );
  CREATE INDEX ON weighings (photo_checksum)
    WHERE photo_checksum IS NOT NULL AND NOT is_photo_stored;

  CREATE TABLE corrections (
    id uuid PRIMARY KEY,
    receipt_id uuid NOT NULL REFERENCES receipts,
    from_revision integer NOT NULL,
    kind text NOT NULL CHECK (kind IN ('weighing', 'void')),
    weighing_id uuid CHECK ((weighing_id IS NULL) = (kind = 'void')),
    old_kg numeric(10, 3) NOT NULL,
    new_kg numeric(10, 3) NOT NULL,
    old_values jsonb,
    new_values jsonb,
    reason text NOT NULL,
    by_uid uuid NOT NULL REFERENCES users,
    by_name text NOT NULL,
    sender_name text,
    at timestamptz NOT NULL,
    received_at timestamptz NOT NULL DEFAULT now(),
    input_hash text NOT NULL,
    UNIQUE (receipt_id, from_revision),
    FOREIGN KEY (receipt_id, weighing_id) REFERENCES weighings
  );

  CREATE TABLE resends (
    receipt_id uuid NOT NULL REFERENCES receipts,
    id uuid NOT NULL,
    PRIMARY KEY (receipt_id, id)
  );

  CREATE TABLE photos (
    company_id uuid NOT NULL REFERENCES companies,
    checksum text NOT NULL CHECK (checksum ~ '^[0-9a-f]{64}$'),
    read_kg numeric(7, 3),
    read_confidence double precision,
    received_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (company_id, checksum)
  );
`;

module.exports = {
  up: ({ sequelize }) => sequelize.query(UP_SQL),
  down: ({ sequelize }) =>
    sequelize.query('DROP TABLE photos, resends, corrections, weighings, receipts'),
};
