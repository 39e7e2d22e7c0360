-- Up Migration

ALTER TABLE users
  ADD COLUMN apple_subject text UNIQUE,
  -- Kept only to be revoked when the account is deleted.
  ADD COLUMN apple_refresh_token text;

-- An identity token signs in once. Its nonce is kept until the token expires.
CREATE TABLE used_apple_nonces (
  nonce_hash text PRIMARY KEY,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE password_resets (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);
