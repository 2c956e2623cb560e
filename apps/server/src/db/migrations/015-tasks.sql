CREATE TABLE tasks (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  mission_id uuid NOT NULL,
  position integer NOT NULL,
  label text NOT NULL,
  repeats boolean NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, mission_id) REFERENCES missions
);
CREATE INDEX ON tasks (company_id, mission_id);
CALL isolate_by_company('tasks');

-- The latest tick of a task: on one shift if the task repeats, else on none.
CREATE TABLE task_ticks (
  company_id uuid NOT NULL,
  task_id uuid NOT NULL,
  shift_id uuid,
  done boolean NOT NULL,
  ticked_at timestamptz NOT NULL,
  user_id uuid NOT NULL,
  UNIQUE NULLS NOT DISTINCT (company_id, shift_id, task_id),
  CONSTRAINT not_found__id FOREIGN KEY (company_id, task_id) REFERENCES tasks ON DELETE CASCADE,
  FOREIGN KEY (company_id, shift_id) REFERENCES shifts ON DELETE CASCADE,
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
CREATE INDEX ON task_ticks (task_id);
CALL isolate_by_company('task_ticks');
