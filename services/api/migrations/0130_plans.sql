CREATE TYPE plan_order_status AS ENUM ('pending', 'confirmed', 'rejected', 'cancelled');

CREATE TABLE plan_orders (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    order_number integer GENERATED ALWAYS AS IDENTITY (START WITH 100001),
    reference text NOT NULL GENERATED ALWAYS AS ('CG-' || order_number::text) STORED,
    term_months integer NOT NULL,
    -- The price when the order was placed, in whole units of currency.
    amount integer NOT NULL,
    currency text NOT NULL,
    billing_name text NOT NULL,
    billing_email text NOT NULL,
    billing_address text NOT NULL,
    status plan_order_status NOT NULL DEFAULT 'pending',
    rejection_reason text,
    created_at timestamptz NOT NULL
);

CREATE UNIQUE INDEX plan_orders_one_pending ON plan_orders (company_id) WHERE status = 'pending';
CREATE INDEX plan_orders_by_company ON plan_orders (company_id, order_number);

-- One row for each expiry that a company's admins have been reminded of.
CREATE TABLE plan_expiry_reminders (
    company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    plan_expires_at timestamptz NOT NULL,
    PRIMARY KEY (company_id, plan_expires_at)
);
