// The server and the phone import this first. Node 20's zone data is out of date and Hermes's
// differs by device, while a work date must be the same everywhere.
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en-GB.js';
import '@formatjs/intl-datetimeformat/locale-data/fr.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
