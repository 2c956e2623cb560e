import { json } from 'node:stream/consumers';
// Not `require`: the CommonJS build throws for regions whose holidays follow the sun or the moon.
import Holidays from 'date-holidays';
import type { HolidayQuery } from '../../features/labour/holidays';

const { region, years, language } = (await json(process.stdin)) as HolidayQuery;
const [country = '', state] = region.split('-');
const calendar = new Holidays({ country, state }, { types: ['public'] });
const holidays = years.flatMap((year) => calendar.getHolidays(year, language));
const namesByDate = new Map(holidays.map(({ date, name }) => [date.slice(0, 10), name]));
process.stdout.write(JSON.stringify([...namesByDate].map(([date, name]) => ({ date, name }))));
