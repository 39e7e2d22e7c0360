-- Up Migration

ALTER TABLE users ADD COLUMN assistant_consented_at timestamptz(3);

CREATE TABLE assistant_messages (
  id uuid PRIMARY KEY,
  car_id uuid NOT NULL REFERENCES cars ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('user', 'assistant')),
  question_id uuid UNIQUE REFERENCES assistant_messages ON DELETE CASCADE,
  text text NOT NULL,
  suggestions jsonb NOT NULL DEFAULT '[]',
  created_at timestamptz(3) NOT NULL,
  CHECK ((role = 'assistant') = (question_id IS NOT NULL))
);
CREATE INDEX ON assistant_messages (car_id, created_at, id);
