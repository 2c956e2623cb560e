import * as v from 'valibot';

const MIN_SECRET_LENGTH = 32;

function address(schemes: RegExp, example: string): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check(
      (input) => URL.canParse(input) && schemes.test(input),
      `must be an address such as ${example}`,
    ),
  );
}

function wholeNumber(max: number): v.GenericSchema<string, number> {
  const problem = `must be a whole number from 1 to ${max}`;
  return v.pipe(
    v.string(),
    v.transform(Number),
    v.check((input) => Number.isInteger(input) && input >= 1 && input <= max, problem),
  );
}

const WEB = /^https?:\/\//;
const Port = wholeNumber(65_535);

const Environment = v.object(
  {
    DATABASE_URL: address(/^postgres(ql)?:\/\//, 'postgres://user:password@host:5432/timesheet'),
    JWT_SECRET: v.pipe(
      v.string(),
      v.minLength(MIN_SECRET_LENGTH, `must have ${MIN_SECRET_LENGTH} random characters or more`),
    ),
    DATABASE_POOL_SIZE: v.optional(wholeNumber(1000), '10'),
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: v.optional(Port, '3000'),
    PUBLIC_URL: v.optional(
      v.pipe(
        address(/^https?:\/\/[^/?#]+\/?$/, 'https://time.example.com, with no path'),
        v.transform((input) => new URL(input).origin),
      ),
    ),
    TRUST_PROXY: v.optional(v.string()),
    SIGN_UP: v.optional(v.picklist(['open', 'closed'], 'must be open or closed'), 'open'),
    SMTP_URL: v.optional(address(/^smtps?:\/\//, 'smtps://user:password@mail.example.com')),
    MAIL_FROM: v.optional(v.pipe(v.string(), v.includes('@', 'must hold an e-mail address'))),
    GEOCODER_URL: v.optional(address(WEB, 'https://nominatim.example.com')),
    MAP_STYLE_URL: v.optional(address(WEB, 'https://tiles.example.com/style.json')),
    LOG_LEVEL: v.optional(
      v.picklist(['info', 'warn', 'error'], 'must be info, warn or error'),
      'info',
    ),
    METRICS_HOST: v.optional(v.string(), '127.0.0.1'),
    METRICS_PORT: v.optional(Port),
    UPDATES_DIR: v.optional(v.string()),
    UPDATES_KEY_FILE: v.optional(v.string()),
  },
  'is required',
);
export type Environment = v.InferOutput<typeof Environment>;

/** A setting, and one that it cannot work without. Links are never built from a request. */
const NEEDS: [keyof Environment, keyof Environment][] = [
  ['SMTP_URL', 'PUBLIC_URL'],
  ['UPDATES_DIR', 'UPDATES_KEY_FILE'],
  ['UPDATES_KEY_FILE', 'UPDATES_DIR'],
];

/** Throws one message that names every wrong setting, and quotes none of their values. */
export function readSettings(variables: NodeJS.ProcessEnv): Environment {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = v.safeParse(Environment, given);
  const problems = [
    ...(result.issues ?? []).map((issue) => `${v.getDotPath(issue)} ${issue.message}.`),
    ...NEEDS.flatMap(([name, need]) =>
      given[name] && !given[need] ? `${name} needs ${need}.` : [],
    ),
  ];
  if (!result.success || problems.length > 0) throw new Error(problems.join(' '));
  return result.output;
}
