-- +goose Up
CREATE TABLE wallets (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    balance integer NOT NULL CHECK (balance >= 0)
);

CREATE TABLE coin_ledger_entries (
    id uuid PRIMARY KEY,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    delta integer NOT NULL CHECK (delta <> 0),
    reason text NOT NULL CHECK (reason IN ('purchase', 'unlock', 'gift', 'tier', 'refund')),
    -- By reason: the receipt, contribution, Live message, tier or refunded entry.
    ref_id uuid NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX coin_ledger_entries_user_idx ON coin_ledger_entries (user_id, created_at DESC, id DESC);
CREATE UNIQUE INDEX coin_ledger_entries_refund_key ON coin_ledger_entries (ref_id) WHERE reason = 'refund';

CREATE TABLE receipts (
    id uuid PRIMARY KEY,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    store text NOT NULL CHECK (store IN ('app_store', 'play_store')),
    transaction_id text NOT NULL,
    product_id text NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (store, transaction_id)
);
CREATE INDEX receipts_user_idx ON receipts (user_id);

CREATE TABLE unlocks (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    contribution_id uuid NOT NULL REFERENCES contributions ON DELETE CASCADE,
    coins_paid integer NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (contribution_id, user_id)
);
CREATE INDEX unlocks_user_idx ON unlocks (user_id, created_at DESC, contribution_id DESC);

CREATE TABLE payouts (
    id uuid PRIMARY KEY,
    creator_id uuid REFERENCES users ON DELETE SET NULL,
    amount_minor integer NOT NULL CHECK (amount_minor > 0),
    currency text NOT NULL,
    state text NOT NULL CHECK (state IN ('requested', 'paid', 'failed')),
    reference text,
    decided_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX payouts_creator_idx ON payouts (creator_id, created_at DESC, id DESC);
CREATE UNIQUE INDEX payouts_requested_key ON payouts (creator_id) WHERE state = 'requested';
CREATE INDEX payouts_requested_idx ON payouts (created_at, id) WHERE state = 'requested';

CREATE TABLE earnings (
    id uuid PRIMARY KEY,
    creator_id uuid REFERENCES users ON DELETE SET NULL,
    -- The buyer's debit.
    ledger_entry_id uuid NOT NULL UNIQUE REFERENCES coin_ledger_entries,
    source_type text NOT NULL CHECK (source_type IN ('unlock', 'gift', 'tier')),
    coins integer NOT NULL CHECK (coins > 0),
    amount_minor integer NOT NULL CHECK (amount_minor > 0),
    currency text NOT NULL,
    state text NOT NULL CHECK (state IN ('pending', 'available', 'paid', 'reversed')),
    -- Deferred because a payout's amount is the sum of the rows that were reserved for it.
    payout_id uuid REFERENCES payouts DEFERRABLE INITIALLY DEFERRED,
    created_at timestamptz NOT NULL
);
-- Also serves Studio's totals without reading the table.
CREATE INDEX earnings_creator_idx ON earnings (creator_id, created_at DESC, id DESC)
    INCLUDE (source_type, state, payout_id, amount_minor);
CREATE INDEX earnings_pending_idx ON earnings (created_at) WHERE state = 'pending';
CREATE INDEX earnings_payout_idx ON earnings (payout_id) WHERE payout_id IS NOT NULL;
