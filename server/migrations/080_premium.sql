-- Up Migration

-- The newest signed state of each billing period. users.premium_until is derived from these rows.
CREATE TABLE store_transactions (
  id text PRIMARY KEY,
  subscription_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_trial boolean NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  revoked_at timestamptz(3),
  signed_at timestamptz(3) NOT NULL
);
CREATE INDEX ON store_transactions (user_id);
CREATE INDEX ON store_transactions (subscription_id, expires_at);
CREATE UNIQUE INDEX one_trial_per_user ON store_transactions (user_id) WHERE is_trial;
