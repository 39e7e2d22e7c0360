-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE CHECK (email = lower(email)),
  password_hash text,
  handle text UNIQUE CHECK (handle ~ '^[a-z0-9_]{3,20}$'),
  display_name text NOT NULL DEFAULT '',
  bio text NOT NULL DEFAULT '',
  avatar_url text,
  home_city text,
  home_lat double precision,
  home_lng double precision,
  is_private boolean NOT NULL DEFAULT true,
  livery_id text,
  premium_until timestamptz(3),
  points integer NOT NULL DEFAULT 0 CHECK (points >= 0),
  created_at timestamptz(3) NOT NULL,
  CHECK ((home_lat IS NULL) = (home_lng IS NULL))
);

-- The part of a user that other records embed. Callers apply the visibility rule.
CREATE VIEW user_summaries AS
SELECT id, json_build_object(
  'id', id, 'handle', handle, 'displayName', display_name, 'avatarUrl', avatar_url
) AS summary
FROM users;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  refresh_token_hash text NOT NULL UNIQUE,
  previous_refresh_token_hash text UNIQUE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('pending', 'accepted')),
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (follower_id, followee_id),
  CHECK (follower_id <> followee_id)
);
CREATE INDEX ON follows (followee_id, status, created_at, follower_id);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id, blocker_id);

-- Columns required by rate-limiter-flexible.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Columns required by @socket.io/postgres-adapter.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
