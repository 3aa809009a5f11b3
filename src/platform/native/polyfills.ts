// Hermes lacks crypto.getRandomValues, which uuid calls.
import 'react-native-get-random-values';
// Hermes cannot format a `longOffset` time zone name, which @date-fns/tz parses. That is the app's only use of
// Intl.DateTimeFormat, and for it the polyfill needs nothing beyond the Intl that Hermes has.
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
