import { NewClient, type Client } from '../api/clients';
import { ANSWERS } from '../api/imports';
import { NewSite, type Site } from '../api/sites';
import { getOrAdd, groupBy } from '../lists';
import { rateReader } from './conventions';
import { nameReader, toOptions, type Named } from './directory';
import { readMetres, readSmallNumber } from './read-number';
import { cellOf, type Reading, type Row } from './reading';
import { changesTo, type Step } from './steps';
import { titleKey, toSingleLine } from './text';
import { readActive } from './words';

type Active = { active?: boolean };

/** Sites and clients are known by name. Among namesakes, a row first takes the one that it fits best. */
function matchByName<Values extends { name: string; address?: string }>(
  given: { row: Row; values: Values }[],
  known: Named[],
  reading: Reading,
): Step<Values>[] {
  const unclaimed = groupBy(known, ({ name }) => titleKey(name));
  const matches = new Map<Row, Named>();
  // The name is how the record was found, so its spelling stays.
  const changes = (before: Named, values: Values): Partial<Values> =>
    changesTo(before, { ...values, name: before.name, address: values.address || before.address });
  const claim = (
    choose: (namesakes: Named[], row: Row, values: Values) => Named | undefined,
  ): void => {
    for (const { row, values } of given) {
      const namesakes = unclaimed.get(titleKey(values.name)) ?? [];
      const match = !matches.has(row) && namesakes.length > 0 && choose(namesakes, row, values);
      if (!match) continue;
      matches.set(row, match);
      namesakes.splice(namesakes.indexOf(match), 1);
    }
  };

  claim((namesakes, _row, values) =>
    namesakes.find((each) => Object.keys(changes(each, values)).length === 0),
  );
  claim((namesakes, _row, { address }) =>
    namesakes.find((each) => address && each.address === address),
  );
  claim((namesakes, row) => {
    if (namesakes.length === 1) return namesakes[0];
    const answer = reading.ask(cellOf(row, 'name'), {
      kind: 'namesake',
      subject: String(row.number),
      options: toOptions(namesakes),
      accepts: (choice) => choice === ANSWERS.new,
    });
    return namesakes.find(({ id }) => id === answer);
  });

  const firstRows = new Map<string, Row>();
  return given.map(({ row, values }) => {
    const before = matches.get(row);
    const first = getOrAdd(firstRows, `${titleKey(values.name)}\n${values.address}`, () => row);
    if (first !== row && !(before && matches.has(first))) {
      reading.refuse(cellOf(row, 'name'), 'import_same_name', { row: first.number });
    }
    return before ? { row, before, values: changes(before, values) } : { row, values };
  });
}

export function planClients(
  rows: Row[],
  clients: Client[],
  reading: Reading,
): Step<NewClient & Active>[] {
  const readRate = rateReader(
    reading,
    rows.map((row) => row.billRate),
  );
  const given = rows.flatMap((row) => {
    const active = readActive(reading, row.active);
    const client = reading.check(row, NewClient, {
      name: row.name && toSingleLine(row.name.text),
      billRate: readRate(row.billRate),
    });
    return client ? { row, values: { ...client, active } } : [];
  });
  return matchByName(given, clients, reading);
}

function addressOf({ address, postcode, city }: Row): string {
  const town = [postcode?.text, city?.text].filter(Boolean).join(' ');
  return [address?.text, town].filter(Boolean).join(', ');
}

export function planSites(
  rows: Row[],
  known: { sites: Site[]; clients: Named[]; segments: Named[] },
  reading: Reading,
): Step<NewSite & Active>[] {
  const readClient = nameReader(reading, 'client', known.clients);
  const readSegment = nameReader(reading, 'segment', known.segments);
  const given = rows.flatMap((row) => {
    if (!row.lat?.text !== !row.lng?.text) {
      reading.refuse(cellOf(row, row.lat?.text ? 'lat' : 'lng'), 'half_position');
    }
    const active = readActive(reading, row.active);
    const site = reading.check(row, NewSite, {
      name: row.name && toSingleLine(row.name.text),
      address: addressOf(row),
      lat: reading.read(row.lat, readSmallNumber, 'import_bad_number'),
      lng: reading.read(row.lng, readSmallNumber, 'import_bad_number'),
      radiusM: reading.read(row.radiusM, readMetres, 'bad_radius'),
      timeZone: row.timeZone?.text || undefined,
      clientId: readClient(row.clientId)?.id,
      segmentId: readSegment(row.segmentId)?.id,
    });
    return site ? { row, values: { ...site, active } } : [];
  });
  return matchByName(given, known.sites, reading);
}
