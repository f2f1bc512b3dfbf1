const UP_SQL = `
  CREATE TABLE products (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    name text NOT NULL,
    tolerance_pct numeric(6, 3) CHECK (tolerance_pct BETWEEN 0 AND 100),
    accounting_code text,
    active boolean NOT NULL,
    sort_index integer NOT NULL,
    version bigint NOT NULL
  );
  CREATE INDEX ON products (company_id, version);

  CREATE TABLE product_sizes (
    product_id uuid NOT NULL REFERENCES products,
    id uuid NOT NULL,
    label text NOT NULL,
    crate_weight_kg numeric(6, 3) NOT NULL CHECK (crate_weight_kg >= 0),
    sort_index integer NOT NULL,
    PRIMARY KEY (product_id, id)
  );

  CREATE TABLE producers (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    name text NOT NULL,
    vat text NOT NULL CHECK (vat ~ '^[0-9]{9}$'),
    tax_office text NOT NULL,
    address text NOT NULL,
    email text,
    phone text,
    plate text,
    vat_status text NOT NULL CHECK (vat_status IN ('special', 'regular')),
    accounting_code text,
    archived boolean NOT NULL,
    deleted boolean NOT NULL,
    alias_of_id uuid REFERENCES producers CHECK (alias_of_id <> id),
    updated_at timestamptz NOT NULL,
    version bigint NOT NULL
  );
  CREATE INDEX ON producers (company_id, version);
  CREATE INDEX ON producers (alias_of_id) WHERE alias_of_id IS NOT NULL;
  CREATE UNIQUE INDEX ON producers (company_id, vat) WHERE NOT deleted AND alias_of_id IS NULL;
`;

module.exports = {
  up: ({ sequelize }) => sequelize.query(UP_SQL),
  down: ({ sequelize }) => sequelize.query('DROP TABLE producers, product_sizes, products'),
};
