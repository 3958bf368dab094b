CREATE TYPE plan_order_status AS ENUM ('pending', 'confirmed', 'rejected', 'cancelled');

CREATE TABLE plan_orders (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    orderer_id uuid REFERENCES users ON DELETE SET NULL,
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
CREATE INDEX plan_orders_by_orderer ON plan_orders (orderer_id);

-- The billing details are often the orderer's own, so they go with the orderer's account.
CREATE FUNCTION erase_billing_details() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.billing_name := '';
    NEW.billing_email := '';
    NEW.billing_address := '';
    IF NEW.status = 'pending' THEN
        NEW.status := 'cancelled';
    END IF;
    RETURN NEW;
END
$$;

CREATE TRIGGER plan_orders_erase_billing_details BEFORE UPDATE OF orderer_id ON plan_orders
FOR EACH ROW WHEN (NEW.orderer_id IS NULL) EXECUTE FUNCTION erase_billing_details();

CREATE TYPE plan_order_view AS (
    id uuid, company company_summary, reference text, term_months integer, amount integer,
    currency text, billing_name text, billing_email text, billing_address text,
    status plan_order_status, rejection_reason text, created_at timestamptz
);

CREATE FUNCTION build_plan_order_view(plan_order plan_orders)
RETURNS TABLE (order_id uuid, order_view plan_order_view) LANGUAGE sql STABLE AS $$
    SELECT plan_order.id, (
        plan_order.id,
        (SELECT summarize_company(companies) FROM companies WHERE id = plan_order.company_id),
        plan_order.reference, plan_order.term_months, plan_order.amount, plan_order.currency,
        plan_order.billing_name, plan_order.billing_email, plan_order.billing_address,
        plan_order.status, plan_order.rejection_reason, plan_order.created_at
    )::plan_order_view
$$;
