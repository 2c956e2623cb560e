CREATE TABLE threads (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- A team thread has a title. A direct one has its two people, in order.
  title text,
  pair uuid[],
  created_by uuid NOT NULL,
  message_count integer NOT NULL DEFAULT 0,
  active_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  CHECK ((title IS NULL) <> (pair IS NULL)),
  UNIQUE (company_id, pair),
  FOREIGN KEY (company_id, created_by) REFERENCES users
);
CALL isolate_by_company('threads');

CREATE TABLE thread_members (
  company_id uuid NOT NULL,
  thread_id uuid NOT NULL,
  user_id uuid NOT NULL,
  -- The id by which this member knows the thread: its own, or the other person's.
  known_as uuid NOT NULL,
  read_up_to integer NOT NULL DEFAULT 0,
  PRIMARY KEY (company_id, thread_id, user_id),
  UNIQUE (user_id, known_as),
  FOREIGN KEY (company_id, thread_id) REFERENCES threads,
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
CALL isolate_by_company('thread_members');

CREATE TABLE messages (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  thread_id uuid NOT NULL,
  number integer NOT NULL,
  sender_id uuid NOT NULL,
  sent_at timestamptz NOT NULL,
  body text NOT NULL,
  attachment_type text CHECK (attachment_type IN ('image/jpeg', 'image/png', 'application/pdf')),
  attachment bytea,
  PRIMARY KEY (company_id, id),
  UNIQUE (thread_id, number),
  CHECK ((attachment_type IS NULL) = (attachment IS NULL)),
  FOREIGN KEY (company_id, thread_id) REFERENCES threads,
  FOREIGN KEY (company_id, sender_id) REFERENCES users
);
CALL isolate_by_company('messages');
